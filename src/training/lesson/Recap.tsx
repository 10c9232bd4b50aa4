import type { Lesson } from '@dilasa/core/training';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { PracticeRow } from '@/first-aid/PracticeRow';
import { NumberedSteps, RowGroup, Section } from '@/ui';

export function Recap({ lesson }: { lesson: Lesson }) {
  const { t } = useTranslation();
  return (
    <Section title={t('training.lesson.recap')}>
      <View className="rounded-card bg-accent-wash p-4">
        <NumberedSteps steps={lesson.recap} />
      </View>
      {lesson.offersCprPractice && (
        <RowGroup>
          <PracticeRow />
        </RowGroup>
      )}
    </Section>
  );
}
