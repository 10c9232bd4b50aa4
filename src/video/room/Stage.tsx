import MicOff from 'lucide-react-native/icons/mic-off';
import VideoOff from 'lucide-react-native/icons/video-off';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { Banner, Icon, StatusPill, Text, ThemeScope } from '@/ui';
import type { Call } from './call';
import { Controls } from './Controls';
import { Playback } from './Playback';
import { StageNotice } from './StageNotice';

/** The other person, with the self view in a corner and the controls below. */
export function Stage({ call }: { call: Call }) {
  const { t } = useTranslation();
  const { top, bottom } = useSafeAreaInsets();
  const { phase, ours, theirs, theirDevices, cameraProblem } = useStore(call.store);
  const { name, role } = call.other;
  const isTalking = phase === 'talking';
  const picture = isTalking && theirDevices.hasCamera && theirs.video;

  return (
    <ThemeScope scheme="dark" className="flex-1 bg-page p-3">
      <View className="flex-1 gap-3" style={{ paddingTop: top, paddingBottom: bottom }}>
        <View className="flex-1 overflow-hidden rounded-sheet border border-line bg-card">
          {theirs.audio && <Playback track={theirs.audio} />}
          {picture && (
            <Playback
              track={picture}
              label={t('video.pictureOf', { name })}
              className="absolute h-full w-full object-contain"
            />
          )}
          <View className="flex-row items-start justify-between gap-2 p-3 pb-0">
            <View className="shrink gap-2">
              <View className="rounded-2xl bg-page px-3.5 py-2">
                <Text variant="strong" role="heading">
                  {name}
                </Text>
                <Text variant="detail">{t(`common.roles.${role}`)}</Text>
              </View>
              {isTalking && theirDevices.isMuted && (
                <StatusPill tone="warning" icon={MicOff} label={t('video.theyAreMuted')} />
              )}
            </View>
            <View className="h-28 w-[84px] items-center justify-center overflow-hidden rounded-2xl border border-line bg-page md:h-36 md:w-48">
              {ours.video ? (
                <Playback
                  track={ours.video}
                  label={t('video.self')}
                  className="h-full w-full -scale-x-100 object-cover"
                />
              ) : (
                <Icon icon={VideoOff} tone="muted" />
              )}
            </View>
          </View>
          {!picture && <StageNotice call={call} phase={phase} />}
        </View>
        {cameraProblem && (
          <Banner
            urgent
            tone="warning"
            icon={VideoOff}
            title={t(`video.camera.${cameraProblem}.title`)}
            message={t(`video.camera.${cameraProblem}.detail`)}
          />
        )}
        <Controls call={call} />
      </View>
    </ThemeScope>
  );
}
