import type { PatientSummary } from '@dilasa/core/patients';
import { Card, ListAvatar, Row } from '@/ui';
import { useRowStatus } from './use-row-status';

interface PatientRowProps {
  patient: PatientSummary;
  selected: boolean;
  onPress: () => void;
}

export function PatientRow({ patient, selected, onPress }: PatientRowProps) {
  const { detail, pill } = useRowStatus(patient);
  return (
    <Card flush selected={selected} onPress={onPress}>
      <Row
        leading={<ListAvatar name={patient.name} />}
        title={patient.name}
        detail={detail}
        trailing={pill}
      />
    </Card>
  );
}
