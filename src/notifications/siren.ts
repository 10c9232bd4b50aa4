import { noop } from '@tanstack/react-query';
import { loopSound } from '@/platform/loop-sound';
import alarm from '../../assets/alarm.wav';

/** Returns a function that stops it. */
export const soundSiren = (): (() => void) => loopSound(alarm, 'duckOthers').stop;

/** Only a browser holds sound back. */
export const useSoundBlock = (): { isBlocked: boolean; unblock: () => void } => ({
  isBlocked: false,
  unblock: noop,
});
