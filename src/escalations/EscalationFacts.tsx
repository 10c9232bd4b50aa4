import type { Escalation } from '@dilasa/core/escalations';
import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useNow } from '@/api/clock';
import { useFormat } from '@/i18n/format';
import { Card, Text } from '@/ui';
import { EscalationPill } from './EscalationPill';
import { headlineOf, reasonsOf } from './wording';

interface EscalationFactsProps extends PropsWithChildren {
  escalation: Escalation;
  onPress?: () => void;
}

/** What was missed and on which days, or what the care manager raised and when. */
export function EscalationFacts({ escalation, onPress, children }: EscalationFactsProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const now = useNow();
  const { missed, status, createdAt } = escalation;
  const when = missed
    ? t('escalations.notTicked', {
        first: format.date(missed.firstDay),
        last: format.date(missed.lastDay),
      })
    : format.dayTime(createdAt, now);

  return (
    <Card className="gap-1.5" onPress={onPress}>
      <View className="flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1">
        <Text variant="strong" className="shrink">
          {headlineOf(t, escalation)}
        </Text>
        <EscalationPill status={status} />
      </View>
      <Text variant="detail" tone="ink">
        {reasonsOf(t, escalation).join('\n')}
      </Text>
      <Text variant="detail">{when}</Text>
      {children}
    </Card>
  );
}
