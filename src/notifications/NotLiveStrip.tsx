import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import { useLiveStatus } from '@/realtime/connection';
import { Strip } from './Strip';

/** Warns staff that an SOS would not reach them while the socket is disconnected. */
export function NotLiveStrip() {
  const { t } = useTranslation();
  const status = useLiveStatus();
  if (status !== 'lost') return null;
  return (
    <Strip
      tone="loud"
      icon={WifiOff}
      title={t('notifications.notLive.title')}
      detail={t('notifications.notLive.detail')}
    />
  );
}
