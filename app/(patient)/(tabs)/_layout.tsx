import House from 'lucide-react-native/icons/house';
import { useTranslation } from 'react-i18next';
import { RoleTabs } from '@/navigation/RoleTabs';
import { SosButton } from '@/sos/SosButton';

export default function PatientTabs() {
  const { t } = useTranslation();
  return (
    <RoleTabs
      tabs={[{ name: 'index', label: t('today.tab'), icon: House }]}
      action={<SosButton />}
    />
  );
}
