import { reviewDays, type Plan } from '@dilasa/core/plan';
import { weekOf } from '@dilasa/core/time';
import { useDeferredValue, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useToday } from '@/api/clock';
import { Card, Text } from '@/ui';
import { WeekDay } from './WeekDay';

export function WeekAtAGlance({ plan }: { plan: Plan }) {
  const { t } = useTranslation();
  const today = useToday();
  // Deferred, so that a ticked task is painted before the week is recomputed.
  const deferredPlan = useDeferredValue(plan);
  const week = useMemo(() => reviewDays(deferredPlan, weekOf(today)), [deferredPlan, today]);
  const { dueCount: total = 0, undone = [] } = week.find(({ day }) => day === today) ?? {};

  return (
    <Card className="gap-3">
      <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
        <Text variant="strong">{t('plan.week')}</Text>
        {total > 0 && (
          <Text variant="label" tone={undone.length > 0 ? 'muted' : 'good'}>
            {undone.length > 0
              ? t('plan.todayProgress', { done: total - undone.length, total })
              : t('plan.allDone')}
          </Text>
        )}
      </View>
      <View className="-mx-2 -mb-1 flex-row">
        {week.map((review) => (
          <WeekDay key={review.day} review={review} today={today} />
        ))}
      </View>
    </Card>
  );
}
