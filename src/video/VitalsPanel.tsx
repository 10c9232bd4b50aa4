import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import { useTranslation } from 'react-i18next';
import { PatientAlerts } from '@/alerts/PatientAlerts';
import { FactRow } from '@/patients/page/FactRow';
import { usePatient } from '@/patients/patient-query';
import { VitalsGrid } from '@/readings/VitalsGrid';
import { QueryView, RowGroup, Screen, ScreenHeader } from '@/ui';

/** Stands beside a call. A reading that the patient takes meanwhile shows at once. */
export function VitalsPanel({ patientId }: { patientId: string }) {
  const { t } = useTranslation();
  return (
    <Screen>
      <QueryView query={usePatient(patientId)}>
        {({ name, latest, ranges, condition, allergies }) => (
          <>
            <ScreenHeader eyebrow={t('video.vitals')} title={name} />
            <VitalsGrid latest={latest} ranges={ranges} />
            <PatientAlerts patientId={patientId} />
            <RowGroup>
              <FactRow icon={HeartPulse} label={t('patients.fields.condition')} value={condition} />
              <FactRow
                icon={ShieldAlert}
                label={t('patients.fields.allergies')}
                value={allergies}
              />
            </RowGroup>
          </>
        )}
      </QueryView>
    </Screen>
  );
}
