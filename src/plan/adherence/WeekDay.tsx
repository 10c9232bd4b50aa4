import type { DayReview } from '@dilasa/core/plan';
import type { Day } from '@dilasa/core/time';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormat } from '@/i18n/format';
import { ProgressRing, Text } from '@/ui';
import { DayMark } from './DayMark';

/** One day of the week. Today cannot be missed yet, so it shows how much is done. */
export const WeekDay = memo(function WeekDay({ review, today }: { review: DayReview; today: Day }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { day, dueCount: total, undone } = review;
  const done = total - undone.length;
  const verdict = day > today ? 'free' : review.verdict;
  const state =
    verdict === 'missed' ? t('plan.progress', { done, total }) : t(`plan.verdicts.${verdict}`);

  return (
    <View
      accessible
      role="img"
      aria-label={`${format.weekdayDate(day)}: ${state}`}
      className="flex-1 items-center gap-1.5"
    >
      <Text
        variant={day === today ? 'tag' : 'caption'}
        tone={day === today ? 'accent' : 'muted'}
        maxFontSizeMultiplier={1.3}
      >
        {format.weekday(day)}
      </Text>
      {verdict === 'missed' && day === today ? (
        <ProgressRing value={done / total} label={state} size={32} />
      ) : (
        <DayMark verdict={verdict} shape="disc" />
      )}
      {day === today && <View className="h-1 w-4 rounded-full bg-accent" />}
    </View>
  );
});
