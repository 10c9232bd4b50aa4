import Mic from 'lucide-react-native/icons/mic';
import MicOff from 'lucide-react-native/icons/mic-off';
import PhoneOff from 'lucide-react-native/icons/phone-off';
import Video from 'lucide-react-native/icons/video';
import VideoOff from 'lucide-react-native/icons/video-off';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';
import type { Call } from './call';
import { Control } from './Control';

export function Controls({ call }: { call: Call }) {
  const { t } = useTranslation();
  const { isMuted, ours } = useStore(call.store);
  return (
    <View className="flex-row justify-center">
      <Control
        icon={isMuted ? MicOff : Mic}
        look={isMuted ? 'off' : 'on'}
        label={t(isMuted ? 'video.unmute' : 'video.mute')}
        onPress={() => call.setMuted(!isMuted)}
      />
      <Control
        icon={ours.video ? Video : VideoOff}
        look={ours.video ? 'on' : 'off'}
        label={t(ours.video ? 'video.cameraOff' : 'video.cameraOn')}
        onPress={() => call.setCamera(!ours.video)}
      />
      <Control icon={PhoneOff} look="leave" label={t('video.leave')} onPress={call.leave} />
    </View>
  );
}
