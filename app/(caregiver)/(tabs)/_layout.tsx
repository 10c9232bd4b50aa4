import Bell from 'lucide-react-native/icons/bell';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import House from 'lucide-react-native/icons/house';
import { useTranslation } from 'react-i18next';
import { useWaitingAlertCount } from '@/alerts/queries';
import { RoleTabs } from '@/navigation/RoleTabs';

export default function CaregiverTabs() {
  const { t } = useTranslation();
  const tabs = [
    { name: 'index', label: t('caregiver.home'), icon: House },
    {
      name: 'alerts',
      label: t('alerts.title'),
      icon: Bell,
      badge: useWaitingAlertCount(),
      isUrgent: true,
    },
    { name: 'learn', label: t('training.tab'), icon: GraduationCap },
  ];
  return <RoleTabs preload tabs={tabs} />;
}
