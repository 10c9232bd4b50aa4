import CalendarDays from 'lucide-react-native/icons/calendar-days';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Inbox from 'lucide-react-native/icons/inbox';
import Siren from 'lucide-react-native/icons/siren';
import UsersRound from 'lucide-react-native/icons/users-round';
import { useTranslation } from 'react-i18next';
import { useFollowUpCount } from '@/appointments/queries';
import { useUnreadThreadCount } from '@/chat/queries';
import { useLiveIncidents } from '@/incidents/queries';
import { RoleTabs } from '@/navigation/RoleTabs';
import { useQueuedCount } from '@/queues/use-queues';
import { useUser } from '@/session/store';

export default function ManagerTabs() {
  const { t } = useTranslation();
  const liveCount = useLiveIncidents().data?.length;
  const tabs = [
    {
      name: 'incidents',
      label: t('incidents.board.title'),
      icon: Siren,
      badge: liveCount,
      isUrgent: true,
    },
    {
      name: 'queues',
      label: t('alerts.queues'),
      icon: Inbox,
      badge: useQueuedCount(),
      isUrgent: true,
    },
    { name: 'patients', label: t('patients.title'), icon: UsersRound },
    {
      name: 'schedule',
      label: t('appointments.schedule.title'),
      icon: CalendarDays,
      badge: useFollowUpCount(),
    },
    {
      name: 'messages',
      label: t('chat.messages'),
      icon: MessageCircle,
      badge: useUnreadThreadCount(),
    },
  ];
  return <RoleTabs tabs={tabs} sidebarUser={useUser().name} />;
}
