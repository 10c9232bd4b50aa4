import VolumeX from 'lucide-react-native/icons/volume-x';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import { useSoundBlock } from '@/platform/loop-sound';
import { useLiveStatus } from '@/realtime/connection';
import { Strip } from './Strip';

/** Tells staff whenever an SOS would not reach them at once, or would not be heard. */
export function ReadinessStrips() {
  const { t } = useTranslation();
  const isCutOff = useLiveStatus() === 'lost';
  const sound = useSoundBlock();
  return (
    <>
      {isCutOff && (
        <Strip
          tone="loud"
          icon={WifiOff}
          title={t('notifications.notLive.title')}
          detail={t('notifications.notLive.detail')}
        />
      )}
      {sound.isBlocked && (
        <Strip
          tone="warning"
          icon={VolumeX}
          title={t('notifications.soundBlocked.title')}
          detail={t('notifications.soundBlocked.detail')}
          onPress={sound.unblock}
        />
      )}
    </>
  );
}
