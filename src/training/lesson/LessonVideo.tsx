import type { TrainingModule } from '@dilasa/core/training';
import { useFocusEffect } from 'expo-router';
import Play from 'lucide-react-native/icons/play';
import VideoOff from 'lucide-react-native/icons/video-off';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SERVER_URL } from '@/api/server-url';
import { stopwatch } from '@/i18n/stopwatch';
import { Banner, Icon, Picture, Tappable, Text, ThemeScope } from '@/ui';
import { VideoPlayer } from './VideoPlayer';

interface LessonVideoProps {
  module: TrainingModule;
  onWatch: (seconds: number) => void;
}

/** A poster until it is pressed, so that reading a lesson costs no video download. */
export function LessonVideo({ module, onWatch }: LessonVideoProps) {
  const { t } = useTranslation();
  const [stage, setStage] = useState<'poster' | 'playing' | 'failed'>('poster');
  const watched = module.progress.videoSeconds?.value ?? 0;
  const play = () => setStage('playing');

  // A video must not play on under the next screen.
  useFocusEffect(useCallback(() => () => setStage('poster'), []));

  if (stage === 'playing') {
    return (
      <VideoPlayer
        url={SERVER_URL + module.videoUrl}
        startAt={watched}
        onWatch={onWatch}
        onFail={() => setStage('failed')}
      />
    );
  }

  if (stage === 'failed') {
    return (
      <Banner
        urgent
        tone="muted"
        icon={VideoOff}
        title={t('training.video.failed')}
        message={t('training.video.readInstead')}
        action={{ label: t('common.retry'), variant: 'outline', onPress: play }}
      />
    );
  }

  return (
    <Tappable onPress={play} className="overflow-hidden rounded-card">
      <Picture source={{ uri: SERVER_URL + module.posterUrl }} />
      <ThemeScope scheme="dark" className="min-h-14 flex-row items-center gap-3 bg-card px-4 py-2">
        <Icon icon={Play} />
        <Text variant="strong" className="flex-1">
          {watched > 0
            ? t('training.video.resume', { time: stopwatch(watched) })
            : t('training.video.play')}
        </Text>
      </ThemeScope>
    </Tappable>
  );
}
