import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { usePatient } from '@/patients/patient-query';
import { QueryView, Screen, ScreenHeader } from '@/ui';
import { EditPatientForm } from './EditPatientForm';

export function EditPatientScreen() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const patient = usePatient(id);

  if (patient.data) return <EditPatientForm key={id} patient={patient.data} />;
  return (
    <Screen>
      <ScreenHeader back title={t('patients.edit')} />
      <QueryView query={patient}>{() => null}</QueryView>
    </Screen>
  );
}
