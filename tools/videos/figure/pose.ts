import { between, ease, mix, type Vec } from '../motion';

/** Places are [forward, down, right] as the figure sees them, and angles are in degrees. */
export const standing = {
  // From the floor under the figure.
  hips: [0, -155, 0] as Vec,
  leftFoot: [3, -9, -17] as Vec,
  rightFoot: [-3, -9, 17] as Vec,
  // From between the shoulders, so a gesture holds whether they stand, sit or lie.
  leftHand: [10, 111, -42] as Vec,
  rightHand: [10, 111, 42] as Vec,
  /** The way the right elbow points. The left mirrors it. */
  elbows: [-1, 0.6, 0.5] as Vec,
  /** Forwards; -90 is flat on the back. */
  lean: 0,
  /** To their right. */
  sway: 0,
  /** To their right, around the spine. */
  twist: 0,
  /** How far the chest has risen with a breath, or sunk under a push. */
  chest: 0,
  /** Chin down. */
  nod: 0,
  /** Face to their right. */
  look: 0,
  // The face, from 0 to 1. A smile goes down to -1.
  eyes: 1,
  smile: 0.4,
  mouth: 0,
  worry: 0,
  droop: 0,
};

export type Pose = typeof standing;

/** Part of a pose, to lay over another. */
export type Gesture = Partial<Pose>;

const places = ['hips', 'leftFoot', 'rightFoot', 'leftHand', 'rightHand', 'elbows'] as const;
const carriage = ['lean', 'sway', 'twist', 'chest', 'nod', 'look'] as const;
const features = ['eyes', 'smile', 'mouth', 'worry', 'droop'] as const;

export function blend(from: Pose, gesture: Gesture, share: number): Pose {
  const pose = { ...from, ...gesture };
  for (const key of places) pose[key] = between(from[key], pose[key], share);
  for (const key of [...carriage, ...features]) pose[key] = mix(from[key], pose[key], share);
  return pose;
}

type Cue = [start: number, gesture: Gesture, seconds?: number];

/** Keyframes for a figure. Each cue eases in over what came before, so cues may overlap. */
export const act = (t: number, first: Pose, ...cues: Cue[]) =>
  cues.reduce(
    (pose, [start, gesture, seconds]) => blend(pose, gesture, ease(t, start, seconds)),
    first,
  );
