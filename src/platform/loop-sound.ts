import { noop } from '@tanstack/react-query';
import { createAudioPlayer, setAudioModeAsync, type InterruptionMode } from 'expo-audio';

/** Loops a bundled sound, also on a phone that is set to silent or is showing another app. */
export function loopSound(asset: number, interruptionMode: InterruptionMode) {
  const mode = { playsInSilentMode: true, shouldPlayInBackground: true, interruptionMode };
  setAudioModeAsync(mode).catch(noop);
  const player = createAudioPlayer(asset);
  player.loop = true;
  try {
    player.play();
  } catch (error) {
    // During a phone call the system may keep the speaker. The screen must still work.
    console.warn('A sound could not play', error);
  }
  return {
    /** In seconds. */
    position: () => player.currentTime,
    stop() {
      player.pause();
      player.release();
    },
  };
}

/** Only a browser has to fetch a bundled sound. */
export const preloadSound: (asset: number) => void = noop;

/** Only a browser holds sound back. */
export const useSoundBlock = (): { isBlocked: boolean; unblock: () => void } => ({
  isBlocked: false,
  unblock: noop,
});
