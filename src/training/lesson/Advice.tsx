import type { Lesson } from '@dilasa/core/training';
import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { Card, Points, Section, Text } from '@/ui';

const SIDES = [
  { name: 'dos', icon: Check, tone: 'good' },
  { name: 'donts', icon: X, tone: 'warning' },
] as const;

export function Advice({ lesson }: { lesson: Lesson }) {
  const { t } = useTranslation();
  return (
    <Section title={t('training.lesson.advice')}>
      {SIDES.map(({ name, icon, tone }) => (
        <Card key={name} className="gap-3">
          <Text variant="strong" tone={tone} role="heading" aria-level={3}>
            {t(`training.lesson.${name}`)}
          </Text>
          <Points points={lesson[name]} icon={icon} tone={tone} />
        </Card>
      ))}
    </Section>
  );
}
