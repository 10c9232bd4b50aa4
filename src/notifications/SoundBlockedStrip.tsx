import VolumeX from 'lucide-react-native/icons/volume-x';
import { useTranslation } from 'react-i18next';
import { useSoundBlock } from '@/platform/loop-sound';
import { Strip } from './Strip';

/** Warns that the browser's autoplay policy would mute the SOS alarm. */
export function SoundBlockedStrip() {
  const { t } = useTranslation();
  const { isBlocked, unblock } = useSoundBlock();
  if (!isBlocked) return null;
  return (
    <Strip
      tone="warning"
      icon={VolumeX}
      title={t('notifications.soundBlocked.title')}
      detail={t('notifications.soundBlocked.detail')}
      onPress={unblock}
    />
  );
}
