import type { Step } from '@dilasa/core/training';
import { useTranslation } from 'react-i18next';
import { SERVER_URL } from '@/api/server-url';
import { NumberedSteps, Picture, Section, Text } from '@/ui';

export function LessonStep({ step, number, total }: { step: Step; number: number; total: number }) {
  const { t } = useTranslation();
  return (
    <Section title={t('training.lesson.step', { number, total })}>
      <Text variant="subheading" role="heading" aria-level={3}>
        {step.title}
      </Text>
      <Picture source={{ uri: SERVER_URL + step.pictureUrl }} className="mb-1 rounded-card" />
      <NumberedSteps steps={step.points} />
    </Section>
  );
}
