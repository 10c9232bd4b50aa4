export { beats, compression } from './beat';
export { clamp, during, ease, mix, mixPoints, pop, steady, swing, travel } from './easing';
export {
  add,
  bearing,
  between,
  cos,
  cross,
  dot,
  type Point,
  project,
  shortestTurn,
  sin,
  spot,
  subtract,
  times,
  towardsCamera,
  unit,
  type Vec,
} from './vector';
