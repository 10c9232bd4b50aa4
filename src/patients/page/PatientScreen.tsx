import { useLocalSearchParams } from 'expo-router';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import { useTranslation } from 'react-i18next';
import { EmptyState, QueryView, Screen, ScreenHeader, useWide } from '@/ui';
import { usePatient } from '../patient-query';
import { PatientPage } from './PatientPage';

export function PatientScreen() {
  const { t } = useTranslation();
  const wide = useWide();
  const { id } = useLocalSearchParams<{ id: string }>();
  const patient = usePatient(id);
  // Old data outlives a failed refresh, but not a change of care team.
  const isOutOfReach = patient.error?.code === 'not_found' || patient.error?.code === 'invalid';

  if (patient.data && !isOutOfReach) return <PatientPage patient={patient.data} />;
  return (
    <Screen wide>
      {!wide && <ScreenHeader back title={t('common.roles.patient')} />}
      {isOutOfReach ? (
        <EmptyState
          tone="muted"
          icon={UserRoundX}
          title={t('patients.gone.title')}
          message={t('patients.gone.detail')}
        />
      ) : (
        <QueryView query={patient}>{() => null}</QueryView>
      )}
    </Screen>
  );
}
