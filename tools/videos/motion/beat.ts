import { CPR_RATE } from '@dilasa/core/training';
import { swing } from './easing';

/** The seconds that this many compressions take. */
export const beats = (count: number) => (count * 60) / CPR_RATE.beat;

/** How far down the chest is, from 0 to 1. It is deepest on the beat, when the click sounds. */
export const compression = (t: number) => 1 - swing(t, beats(1));
