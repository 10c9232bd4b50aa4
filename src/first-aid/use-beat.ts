import { SECOND } from '@dilasa/core/time';
import { useKeepAwake } from 'expo-keep-awake';
import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';
import { pulse } from '@/notifications/vibration';
import { loopSound } from '@/platform/loop-sound';
import { BEAT_SOUND } from './media';
import { startMetronome } from './metronome';

function startBeat(onBeat: () => void) {
  // Mixed, so that it can be heard beside a call to the ambulance on speaker.
  const sound = loopSound(BEAT_SOUND, 'mixWithOthers');

  const stopMetronome = startMetronome(
    () => {
      pulse();
      onBeat();
    },
    () => sound.position() * SECOND,
  );

  return () => {
    stopMetronome();
    sound.stop();
  };
}

/** The CPR beat, from the moment its screen opens: sound, vibration, and a count to pulse by. */
export function useBeat() {
  const [isOn, setIsOn] = useState(true);
  const [count, setCount] = useState(0);

  // A browser may refuse the lock, and then has none to release.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  useFocusEffect(
    useCallback(() => (isOn ? startBeat(() => setCount((beats) => beats + 1)) : undefined), [isOn]),
  );

  return { isOn, count, toggle: () => setIsOn(!isOn) };
}
