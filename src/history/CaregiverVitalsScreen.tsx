import { usePatient } from '@/patients/patient-query';
import { useVitalWording } from '@/readings/wording';
import { Screen, ScreenHeader } from '@/ui';
import { HistoryPanel } from './HistoryPanel';
import { useChosenVital } from './use-chosen-vital';
import { VitalChips } from './VitalChips';

export function CaregiverVitalsScreen({ patientId }: { patientId: string }) {
  const wording = useVitalWording();
  const { data: patient } = usePatient(patientId);
  const vital = useChosenVital();
  return (
    <Screen>
      <ScreenHeader back eyebrow={patient?.name} title={wording.name(vital)} />
      <VitalChips chosen={vital} />
      <HistoryPanel patientId={patientId} vital={vital} />
    </Screen>
  );
}
