import { SECOND } from '@dilasa/core/time';
import { useEventListener } from 'expo';
import { useVideoPlayer, VideoView } from 'expo-video';
import { useEffect, useEffectEvent, useRef } from 'react';
import { View } from 'react-native';
import { useThrottled } from './use-throttled';

interface VideoPlayerProps {
  url: string;
  /** In seconds. */
  startAt: number;
  onWatch: (seconds: number) => void;
  onFail: () => void;
}

const FILL = { width: '100%', height: '100%' } as const;

export function VideoPlayer({ url, startAt, onWatch, onFail }: VideoPlayerProps) {
  const player = useVideoPlayer(url);
  const watched = useThrottled(5 * SECOND, onWatch);
  /** Undefined until the video has loaded and found its place. */
  const position = useRef<number>(undefined);

  function notePosition() {
    // One that was watched to its end starts again from the top.
    const seconds = player.duration - player.currentTime < 1 ? 0 : Math.floor(player.currentTime);
    if (position.current === undefined || position.current === seconds) return;
    position.current = seconds;
    watched.offer(seconds);
  }

  useEventListener(player, 'statusChange', ({ status }) => {
    if (status === 'error') onFail();
    if (status !== 'readyToPlay' || position.current !== undefined) return;
    position.current = startAt;
    player.seekBy(startAt);
    player.play();
  });

  useEventListener(player, 'playingChange', () => {
    notePosition();
    watched.flush();
  });

  // The player's own time updates are never stopped on the web, even after it has gone.
  const onTick = useEffectEvent(notePosition);
  useEffect(() => {
    const timer = setInterval(() => onTick(), SECOND / 2);
    return () => clearInterval(timer);
  }, []);

  return (
    <View className="aspect-video w-full overflow-hidden rounded-card bg-accent-wash">
      <VideoView player={player} style={FILL} fullscreenOptions={{ enable: true }} playsInline />
    </View>
  );
}
