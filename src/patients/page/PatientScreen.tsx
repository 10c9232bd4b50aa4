import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { QueryView, Screen, ScreenHeader, useWide } from '@/ui';
import { usePatient } from '../patient-query';
import { isAccessDenied, PatientUnavailable } from '../PatientUnavailable';
import { PatientPage } from './PatientPage';

export function PatientScreen() {
  const { t } = useTranslation();
  const wide = useWide();
  const { id } = useLocalSearchParams<{ id: string }>();
  const patient = usePatient(id);
  // Old data outlives a failed refresh, but not a change of care team.
  const isDenied = isAccessDenied(patient.error);

  if (patient.data && !isDenied) return <PatientPage patient={patient.data} />;
  return (
    <Screen wide>
      {!wide && <ScreenHeader back title={t('common.roles.patient')} />}
      {isDenied ? <PatientUnavailable /> : <QueryView query={patient}>{() => null}</QueryView>}
    </Screen>
  );
}
