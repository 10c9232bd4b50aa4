import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/ui';
import { useLiveStatus } from './connection';

/** Warns that the screen may show stale data while the socket is disconnected. */
export function ConnectionLostBanner() {
  const { t } = useTranslation();
  const status = useLiveStatus();
  if (status !== 'lost') return null;
  return <Banner urgent tone="warning" icon={CloudOff} title={t('incidents.cutOff')} />;
}
