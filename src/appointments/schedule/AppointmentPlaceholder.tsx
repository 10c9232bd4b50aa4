import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useTranslation } from 'react-i18next';
import { EmptyState, Screen } from '@/ui';

export function AppointmentPlaceholder() {
  const { t } = useTranslation();
  return (
    <Screen>
      <EmptyState
        icon={CalendarDays}
        title={t('appointments.schedule.placeholder.title')}
        message={t('appointments.schedule.placeholder.detail')}
      />
    </Screen>
  );
}
