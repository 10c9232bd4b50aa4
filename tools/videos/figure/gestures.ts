import { swing } from '../motion';
import type { Gesture } from './pose';

export const happy: Gesture = { smile: 1, worry: 0, eyes: 1, mouth: 0 };
export const calm: Gesture = { smile: 0.4, worry: 0, eyes: 1, mouth: 0 };
export const worried: Gesture = { smile: -0.4, worry: 1 };
export const inPain: Gesture = { smile: -1, worry: 1, eyes: 0, mouth: 0.4 };
export const unconscious: Gesture = { smile: -0.1, worry: 0, eyes: 0, mouth: 0.25 };

export const handOnChest: Gesture = { rightHand: [28, 28, 2] };
export const handToMouth: Gesture = { rightHand: [42, -14, 10] };
export const handToBrow: Gesture = { rightHand: [6, -42, 36], elbows: [0.2, 1, 0.9] };
export const phoneToEar = {
  left: { leftHand: [12, -20, -33], elbows: [0.4, 1, 0.4] },
  right: { rightHand: [12, -20, 33], elbows: [0.4, 1, 0.4] },
} satisfies Record<string, Gesture>;

/** The mouth of someone who speaks between two moments. */
export const talking = (t: number, start: number, end: number): Gesture =>
  t > start && t < end ? { mouth: 0.7 * swing(t - start, 0.36) } : {};
