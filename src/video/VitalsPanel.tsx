import { useTranslation } from 'react-i18next';
import { PatientAlerts } from '@/alerts/PatientAlerts';
import { VitalsSection } from '@/patients/page/VitalsSection';
import { usePatient } from '@/patients/patient-query';
import { PrescriptionsSection } from '@/prescriptions/PrescriptionsSection';
import { QueryView, Screen, ScreenHeader } from '@/ui';

/**
 * The patient's live record beside a call. It includes charts and prescriptions, because
 * navigating to the patient's page would end the call.
 */
export function VitalsPanel({ patientId }: { patientId: string }) {
  const { t } = useTranslation();
  return (
    <Screen>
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
    </Screen>
  );
}
