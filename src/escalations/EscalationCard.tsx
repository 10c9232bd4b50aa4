import type { Escalation } from '@dilasa/core/escalations';
import { useTranslation } from 'react-i18next';
import { useNow } from '@/api/clock';
import { useFormat } from '@/i18n/format';
import { Avatar, Card, Row, Text } from '@/ui';
import { headlineOf, reasonOf } from './wording';

interface EscalationCardProps {
  escalation: Escalation;
  selected: boolean;
  onPress: () => void;
}

/** An escalation in the care manager's queue. */
export function EscalationCard({ escalation, selected, onPress }: EscalationCardProps) {
  const { t } = useTranslation();
  const { patientName, createdAt } = escalation;
  const age = useFormat().age(createdAt, useNow());

  return (
    <Card flush selected={selected} onPress={onPress}>
      <Row
        leading={<Avatar name={patientName} />}
        title={patientName}
        detail={headlineOf(t, escalation)}
        trailing={<Text variant="caption">{age}</Text>}
      />
      <Text variant="detail" tone="ink" numberOfLines={2} className="mx-4 mb-3.5">
        {reasonOf(t, escalation)}
      </Text>
    </Card>
  );
}
