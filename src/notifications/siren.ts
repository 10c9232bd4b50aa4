import { useEffect } from 'react';
import { loopSound, preloadSound, useSoundBlock } from '@/platform/loop-sound';
import alarm from '../../assets/alarm.wav';

/** Returns a function that stops it. */
export const soundSiren = (): (() => void) => loopSound(alarm, 'duckOthers').stop;

/** Loads the siren before it is needed, and tells whether it could be heard. */
export function useSirenReadiness() {
  useEffect(() => preloadSound(alarm), []);
  return useSoundBlock();
}
