import Bell from 'lucide-react-native/icons/bell';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import UsersRound from 'lucide-react-native/icons/users-round';
import { useTranslation } from 'react-i18next';
import { useWaitingAlertCount } from '@/alerts/queries';
import { useUnreadThreadCount } from '@/chat/queries';
import { RoleTabs } from '@/navigation/RoleTabs';
import { useUser } from '@/session/store';

export default function ClinicianTabs() {
  const { t } = useTranslation();
  const tabs = [
    { name: 'patients', label: t('patients.title'), icon: UsersRound },
    {
      name: 'alerts',
      label: t('alerts.title'),
      icon: Bell,
      badge: useWaitingAlertCount(),
      isUrgent: true,
    },
    { name: 'schedule', label: t('appointments.schedule.title'), icon: CalendarDays },
    {
      name: 'messages',
      label: t('chat.messages'),
      icon: MessageCircle,
      badge: useUnreadThreadCount(),
    },
  ];
  return <RoleTabs tabs={tabs} sidebarUser={useUser().name} />;
}
