import { useTranslation } from 'react-i18next';
import { useUser } from '@/session/store';
import { Screen, ScreenHeader } from '@/ui';
import { AllAppointments } from './AllAppointments';

export function AppointmentsScreen() {
  const { t } = useTranslation();
  return (
    <Screen>
      <ScreenHeader back eyebrow={t('care.title')} title={t('appointments.title')} />
      <AllAppointments patientId={useUser().id} />
    </Screen>
  );
}
