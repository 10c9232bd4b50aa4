import { loopSound, preloadSound } from '@/platform/loop-sound';
import alarm from '../../assets/alarm.wav';

/** Returns a function that stops it. */
export const soundSiren = (): (() => void) => loopSound(alarm, 'duckOthers').stop;

/** Loads the siren in advance, so that it also sounds after the network has dropped. */
export const preloadSiren = () => preloadSound(alarm);
