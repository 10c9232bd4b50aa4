import { usePatient } from '@/patients/patient-query';
import { FallDetectionNote } from '@/readings/devices/FallDetectionNote';
import { VitalsGrid } from '@/readings/VitalsGrid';
import { useUser } from '@/session/store';
import { QueryView, Screen } from '@/ui';
import { CareTeam } from './CareTeam';
import { Greeting } from './Greeting';

export function TodayScreen() {
  const { id } = useUser();
  const query = usePatient(id);
  const patient = query.data;

  return (
    <Screen>
      <Greeting enrolledAt={patient?.enrolledAt} />
      <QueryView query={query}>{(known) => <VitalsGrid {...known} />}</QueryView>
      {patient && <CareTeam patient={patient} />}
      <FallDetectionNote patientId={id} />
    </Screen>
  );
}
