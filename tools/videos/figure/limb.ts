import { add, clamp, dot, subtract, times, unit, type Vec } from '../motion';

export interface Limb {
  /** The shoulder or hip. */
  root: Vec;
  /** The elbow or knee. */
  joint: Vec;
  /** The palm or ankle. */
  end: Vec;
}

const RESTING_ON_FLOOR = -12;

/**
 * Two-bone inverse kinematics. The end lands on the target, or as near as a straight limb gets,
 * and the joint bends towards `pole` but never through the floor.
 */
export function solveLimb(
  root: Vec,
  target: Vec,
  [upper, lower]: readonly [number, number],
  pole: Vec,
): Limb {
  const span = subtract(target, root);
  const direction = unit(span);
  const distance = clamp(Math.hypot(...span), Math.abs(upper - lower) + 1, upper + lower);
  const ahead = (upper ** 2 - lower ** 2 + distance ** 2) / (2 * distance);
  const aside = Math.sqrt(Math.max(0, upper ** 2 - ahead ** 2));
  const bend = unit(subtract(pole, times(direction, dot(pole, direction))));
  const [x, y, z] = add(root, times(direction, ahead), times(bend, aside));
  return {
    root,
    joint: [x, Math.min(y, RESTING_ON_FLOOR), z],
    end: add(root, times(direction, distance)),
  };
}
