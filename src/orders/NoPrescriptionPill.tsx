import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { StatusPill } from '@/ui';

export function NoPrescriptionPill() {
  const { t } = useTranslation();
  return <StatusPill tone="warning" icon={TriangleAlert} label={t('orders.flag.label')} />;
}
