import type { PatientSummary } from '@dilasa/core/patients';
import { Card } from '@/ui';
import { PatientStatusRow } from './PatientStatusRow';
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
      <PatientStatusRow name={patient.name} detail={detail} pill={pill} />
    </Card>
  );
}
