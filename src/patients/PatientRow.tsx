import type { PatientSummary } from '@dilasa/core/patients';
import { Avatar, Card, Row } from '@/ui';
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
        leading={<Avatar name={patient.name} />}
        title={patient.name}
        detail={detail}
        trailing={pill}
      />
    </Card>
  );
}
