import Bell from 'lucide-react-native/icons/bell';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import UsersRound from 'lucide-react-native/icons/users-round';
import { useTranslation } from 'react-i18next';
import { useWaitingAlertCount } from '@/alerts/queries';
import { RoleTabs } from '@/navigation/RoleTabs';
import { useUser } from '@/session/store';

export default function ClinicianTabs() {
  const { t } = useTranslation();
  const tabs = [
    { name: 'patients', label: t('patients.title'), icon: UsersRound },
    { name: 'alerts', label: t('alerts.title'), icon: Bell, badge: useWaitingAlertCount() },
    { name: 'schedule', label: t('appointments.schedule.title'), icon: CalendarDays },
  ];
  return <RoleTabs tabs={tabs} sidebarUser={useUser().name} />;
}
