import Activity from 'lucide-react-native/icons/activity';
import House from 'lucide-react-native/icons/house';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import { useTranslation } from 'react-i18next';
import { useMyUnreadCount } from '@/chat/queries';
import { RoleTabs } from '@/navigation/RoleTabs';
import { SosButton } from '@/sos/SosButton';

export default function PatientTabs() {
  const { t } = useTranslation();
  const tabs = [
    { name: 'index', label: t('today.tab'), icon: House },
    { name: 'vitals', label: t('history.tab'), icon: Activity },
    { name: 'plan', label: t('plan.tab'), icon: ListChecks },
    { name: 'care', label: t('care.tab'), icon: Stethoscope, badge: useMyUnreadCount() },
  ];
  return <RoleTabs preload tabs={tabs} action={<SosButton />} />;
}
