import { reviewRecentDays, tally } from '@dilasa/core/plan';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useToday } from '@/api/clock';
import { useFormat } from '@/i18n/format';
import { Card, Text } from '@/ui';
import { usePlan } from '../queries';
import { DayMark } from './DayMark';

/** The last 14 finished days, oldest first. Draws nothing until one of them has had a task. */
export function AdherenceStrip({ patientId }: { patientId: string }) {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const { data: plan } = usePlan(patientId);

  const reviews = plan ? reviewRecentDays(plan, today) : [];
  const { due, kept, missed } = tally(reviews);
  if (due === 0) return null;

  return (
    <Card className="flex-row flex-wrap items-center gap-x-4 gap-y-2.5">
      <Text variant="strong" className="shrink grow-[99]">
        {t('plan.kept', { kept, count: due })}
      </Text>
      <View
        accessible
        role="img"
        aria-label={
          missed.length > 0
            ? t('plan.missedOn', { days: format.list(missed.map(format.date)) })
            : t('plan.noneMissed')
        }
        className="shrink grow basis-[360px] flex-row gap-[3px]"
      >
        {reviews.map(({ day, verdict }) => (
          <DayMark key={day} verdict={verdict} shape="cell" />
        ))}
      </View>
    </Card>
  );
}
