import type { Escalation } from '@dilasa/core/escalations';
import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useNow } from '@/api/clock';
import { useFormat } from '@/i18n/format';
import { ITEM_ICONS } from '@/plan/icons';
import { textOf } from '@/plan/wording';
import { Card, StatusPill, Text } from '@/ui';
import { EscalationPill } from './EscalationPill';
import { headlineOf } from './wording';

interface EscalationFactsProps extends PropsWithChildren {
  escalation: Escalation;
  onPress?: () => void;
}

/** What was missed and on which days, or what the care manager raised and when. */
export function EscalationFacts({ escalation, onPress, children }: EscalationFactsProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const now = useNow();
  const { missed, reason, status, createdAt } = escalation;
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
      {missed ? (
        <View className="flex-row flex-wrap gap-1.5 py-1">
          {missed.items.map((item) => (
            <StatusPill
              key={item.text}
              tone="accent"
              icon={ITEM_ICONS[item.kind]}
              label={textOf(t, item)}
            />
          ))}
        </View>
      ) : (
        <Text>{reason}</Text>
      )}
      <Text variant="detail">{when}</Text>
      {children}
    </Card>
  );
}
