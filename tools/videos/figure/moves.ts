import { add, cos, ease, sin, type Vec } from '../motion';
import type { Blocking } from './body';
import { blend, type Pose, standing } from './pose';
import { seated } from './postures';

/** The same pose, so far forward of where it was. */
export function shifted(pose: Pose, forward: number): Pose {
  const move = (from: Vec) => add(from, [forward, 0, 0]);
  return {
    ...pose,
    hips: move(pose.hips),
    leftFoot: move(pose.leftFoot),
    rightFoot: move(pose.rightFoot),
  };
}

const FEET_TO_SEAT = 74;

/** Sits back from where they stand, leaning forward on the way to keep their balance. */
export function sittingDown(since: number, seconds = 1.5): Pose {
  const share = ease(since, 0, seconds);
  return { ...blend(standing, shifted(seated, -FEET_TO_SEAT), share), lean: 30 * sin(180 * share) };
}

/** Where the chair goes, for someone who will be `sittingDown` here. */
export const seatBehind = ({ x = 0, depth = 0, facing = 0 }: Blocking) => ({
  x: x - FEET_TO_SEAT * cos(facing),
  depth: depth - FEET_TO_SEAT * sin(facing),
  facing,
});
