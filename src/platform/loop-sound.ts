import { noop } from '@tanstack/react-query';
import { createAudioPlayer, setAudioModeAsync, type InterruptionMode } from 'expo-audio';

const RESUME_INTERVAL_MS = 1000;

/** Loops a bundled sound, also on a phone that is set to silent or is showing another app. */
export function loopSound(asset: number, interruptionMode: InterruptionMode) {
  const mode = { playsInSilentMode: true, shouldPlayInBackground: true, interruptionMode };
  const player = createAudioPlayer(asset);
  player.loop = true;
  let isStopped = false;
  const modeChange = setAudioModeAsync(mode).catch(noop);

  async function playIfPaused() {
    // `play` activates the iOS audio session, and the default mode cannot be activated in the
    // background or during a phone call.
    await modeChange;
    try {
      if (!isStopped && !player.playing) player.play();
    } catch (error) {
      console.warn('A sound could not play', error);
    }
  }

  void playIfPaused();
  // A phone call, unplugged earphones or lost audio focus pause the player.
  const resumeTimer = setInterval(playIfPaused, RESUME_INTERVAL_MS);
  return {
    /** In seconds. */
    position: () => player.currentTime,
    stop() {
      isStopped = true;
      clearInterval(resumeTimer);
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
