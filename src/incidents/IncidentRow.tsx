import type { Incident } from '@dilasa/core/incidents';
import { View } from 'react-native';
import { Avatar, Card, Row, Text } from '@/ui';
import { IncidentPill } from './IncidentPill';
import { useIncidentWording } from './wording';

interface IncidentRowProps {
  incident: Incident;
  selected: boolean;
  onPress: () => void;
}

export function IncidentRow({ incident, ...card }: IncidentRowProps) {
  const wording = useIncidentWording();
  const { patientName, outcome } = incident;
  return (
    <Card flush {...card}>
      <Row
        leading={<Avatar name={patientName} />}
        title={patientName}
        detail={wording.summary(incident)}
      >
        {outcome ? (
          <Text variant="detail" tone="ink" numberOfLines={2}>
            {outcome}
          </Text>
        ) : (
          <View className="pb-0.5 pt-1.5">
            <IncidentPill incident={incident} />
          </View>
        )}
      </Row>
    </Card>
  );
}
