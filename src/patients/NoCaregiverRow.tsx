import BellOff from 'lucide-react-native/icons/bell-off';
import { useTranslation } from 'react-i18next';
import { Row } from '@/ui';

export function NoCaregiverRow() {
  const { t } = useTranslation();
  return (
    <Row
      icon={BellOff}
      tone="warning"
      title={t('patients.noCaregiver.title')}
      detail={t('patients.noCaregiver.detail')}
    />
  );
}
