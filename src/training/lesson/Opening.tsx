import type { Lesson } from '@dilasa/core/training';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import { useTranslation } from 'react-i18next';
import { Card, Points, Text } from '@/ui';

export function Opening({ lesson }: { lesson: Lesson }) {
  const { t } = useTranslation();
  return (
    <>
      <Text>{lesson.body}</Text>
      <Card className="gap-3">
        <Text variant="strong" role="heading" aria-level={2}>
          {t('training.lesson.goals')}
        </Text>
        <Points points={lesson.goals} icon={ArrowRight} tone="accent" />
      </Card>
    </>
  );
}
