import { useTranslation } from 'react-i18next';
import { StatusPill } from '@/ui';
import { ALERT_LOOKS, type Urgency } from './look';

/** `SOS`, `Critical`, or for warnings how many there are. */
export function AlertPill({ urgency, count }: { urgency: Urgency; count: number }) {
  const { t } = useTranslation();
  const label = urgency === 'warning' ? t('alerts.count', { count }) : t(`alerts.${urgency}`);
  return <StatusPill {...ALERT_LOOKS[urgency]} label={label} />;
}
