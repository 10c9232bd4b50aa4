/** A place on the stage: x to the right of centre, y down from the floor, z towards the viewer. */
export type Vec = readonly [x: number, y: number, z: number];

/** A place in the picture. */
export interface Point {
  x: number;
  y: number;
}

/** The camera stands a little above the floor, so nearer things are drawn lower. */
const TILT = 0.2;

export const towardsCamera: Vec = [0, -TILT, 1];

export const project = ([x, y, z]: Vec): Point => ({ x, y: y + z * TILT });

/** The place at this depth that is drawn at the point: how a hand finds a flat prop. */
export const spot = ({ x, y }: Point, depth = 0): Vec => [x, y - depth * TILT, depth];

export const add = (...vectors: Vec[]): Vec =>
  vectors.reduce((a, b) => [a[0] + b[0], a[1] + b[1], a[2] + b[2]]);

export const times = ([x, y, z]: Vec, factor: number): Vec => [x * factor, y * factor, z * factor];

export const subtract = (a: Vec, b: Vec) => add(a, times(b, -1));

export const dot = (a: Vec, b: Vec) => a[0] * b[0] + a[1] * b[1] + a[2] * b[2];

export const cross = (a: Vec, b: Vec): Vec => [
  a[1] * b[2] - a[2] * b[1],
  a[2] * b[0] - a[0] * b[2],
  a[0] * b[1] - a[1] * b[0],
];

export const unit = (vector: Vec) => times(vector, 1 / (Math.hypot(...vector) || 1));

export const between = (a: Vec, b: Vec, share: number) => add(a, times(subtract(b, a), share));

export const sin = (degrees: number) => Math.sin((degrees * Math.PI) / 180);

export const cos = (degrees: number) => Math.cos((degrees * Math.PI) / 180);

/** The same direction, as an angle from -180 to 180. */
export const shortestTurn = (degrees: number) => degrees - 360 * Math.round(degrees / 360);

/** Degrees clockwise from "pointing right". */
export const bearing = ({ x, y }: Point) => (Math.atan2(y, x) * 180) / Math.PI;
