import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { PatientAlerts } from '@/alerts/PatientAlerts';
import { useAppointment } from '@/appointments/queries';
import { VitalsSection } from '@/patients/page/VitalsSection';
import { usePatient } from '@/patients/patient-query';
import { PrescriptionsSection } from '@/prescriptions/PrescriptionsSection';
import { QueryView, Screen, ScreenHeader } from '@/ui';

function PatientRecord({ patientId }: { patientId: string }) {
  const { t } = useTranslation();
  return (
    <QueryView query={usePatient(patientId)}>
      {(patient) => (
        <>
          <ScreenHeader eyebrow={t('video.vitals')} title={patient.name} />
          <PatientAlerts patientId={patientId} />
          <VitalsSection narrow patient={patient} />
          <PrescriptionsSection patient={patient} />
        </>
      )}
    </QueryView>
  );
}

/**
 * The patient's live record beside a call. It includes charts and prescriptions, because
 * navigating to the patient's page would end the call.
 */
export function VitalsPanel() {
  const query = useAppointment(useLocalSearchParams<{ id: string }>().id);
  // A 404 means that the viewer has left the care team, so the cached appointment is discarded.
  const data = query.error?.code === 'not_found' ? undefined : query.data;
  return (
    <Screen>
      <QueryView query={{ ...query, data }}>
        {({ patientId }) => <PatientRecord patientId={patientId} />}
      </QueryView>
    </Screen>
  );
}
