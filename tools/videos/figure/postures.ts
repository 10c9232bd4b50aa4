import { clamp, cos, ease, mix, sin, swing, type Vec } from '../motion';
import { blend, type Pose, standing } from './pose';

export const seated: Pose = {
  ...standing,
  hips: [0, -88, 0],
  leftFoot: [78, -9, -17],
  rightFoot: [72, -9, 17],
  leftHand: [50, 76, -22],
  rightHand: [50, 76, 22],
};

export const kneeling: Pose = {
  ...standing,
  hips: [0, -87, 0],
  leftFoot: [-68, -10, -19],
  rightFoot: [-68, -10, 19],
  leftHand: [26, 98, -34],
  rightHand: [26, 98, 34],
};

export const onHeels: Pose = {
  ...kneeling,
  hips: [-52, -56, 0],
  lean: 10,
  leftHand: [40, 90, -22],
  rightHand: [40, 90, 22],
};

/** Flat on the back, with the feet the way the figure faces. */
export const lying: Pose = {
  ...standing,
  hips: [0, -24, 0],
  lean: -90,
  leftFoot: [145, -12, -18],
  rightFoot: [145, -12, 18],
  leftHand: [-14, 104, -56],
  rightHand: [-14, 104, 56],
  elbows: [-0.2, 0, 1],
};

const STRIDE = 150;

/** A foot stays where it is on the floor for half a stride, then swings through. */
function footfall(phase: number, side: number): Vec {
  const share = (phase % 1) * 2;
  const step = STRIDE / 4;
  if (share < 1) return [mix(step, -step, share), -9, side];
  return [mix(-step, step, ease(share, 1, 1)), -9 - 15 * sin((share - 1) * 180), side];
}

/** The pose after walking this far. Going by distance keeps the feet from sliding. */
export function walking(distance: number): Pose {
  const phase = distance / STRIDE + 0.25;
  const armSwing = 24 * cos(phase * 360);
  return {
    ...standing,
    hips: [0, -150 - 4.5 * swing(phase, 0.5), 0],
    lean: 3,
    rightFoot: footfall(phase, 14),
    leftFoot: footfall(phase + 0.5, -14),
    rightHand: [10 - armSwing, 107, 40],
    leftHand: [10 + armSwing, 107, -40],
  };
}

/** A brisk pace, with the elbows bent. */
export function jogging(distance: number): Pose {
  const pump = 26 * cos((distance / STRIDE + 0.25) * 360);
  return {
    ...walking(distance),
    lean: 8,
    rightHand: [36 - pump, 62 + pump / 2, 36],
    leftHand: [36 + pump, 62 - pump / 2, -36],
  };
}

/** Part of a walk of a set length, which starts and ends standing. */
export const stroll = (distance: number, length: number) =>
  blend(standing, walking(distance), clamp(Math.min(distance, length - distance) / 18));
