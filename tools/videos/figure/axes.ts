import { add, cos, sin, times, type Vec } from '../motion';

/** Which way a part of the body points. */
export interface Axes {
  forward: Vec;
  up: Vec;
  right: Vec;
}

export const facingRight: Axes = { forward: [1, 0, 0], up: [0, -1, 0], right: [0, 0, 1] };

/** Turns one axis towards another. */
export function turn(axes: Axes, from: keyof Axes, towards: keyof Axes, degrees: number): Axes {
  return {
    ...axes,
    [from]: add(times(axes[from], cos(degrees)), times(axes[towards], sin(degrees))),
    [towards]: add(times(axes[towards], cos(degrees)), times(axes[from], -sin(degrees))),
  };
}

/** The place that lies so far forward of, below and to the right of an origin. */
export const offset = (origin: Vec, axes: Axes, [forward, down, right]: Vec) =>
  add(origin, times(axes.forward, forward), times(axes.up, -down), times(axes.right, right));
