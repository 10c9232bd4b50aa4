import { noop } from '@tanstack/react-query';
import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import alarm from '../../assets/alarm.wav';

/** Loops the alarm, also on a phone that is set to silent. Returns a function that stops it. */
export function soundSiren(): () => void {
  setAudioModeAsync({
    playsInSilentMode: true,
    shouldPlayInBackground: true,
    interruptionMode: 'duckOthers',
  }).catch(noop);
  const player = createAudioPlayer(alarm);
  player.loop = true;
  try {
    player.play();
  } catch (error) {
    // During a phone call the system keeps the speaker. The alarm's screen must still show.
    console.warn('The alarm could not sound', error);
  }
  return () => {
    player.pause();
    player.release();
  };
}

/** Only a browser holds sound back. */
export const useSoundBlock = (): { isBlocked: boolean; unblock: () => void } => ({
  isBlocked: false,
  unblock: noop,
});
