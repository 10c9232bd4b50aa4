import { cos, mix, type Point, project, sin, type Vec } from '../motion';

const rounded = (value: number) => Math.round(value * 20) / 20;

export const through = (...points: Point[]) =>
  points.map(({ x, y }, index) => `${index ? 'L' : 'M'}${rounded(x)} ${rounded(y)}`).join('');

/** A path through places on the stage. */
export const along = (...places: Vec[]) => through(...places.map(project));

/** Evenly spaced numbers, both ends included. */
export const spread = (from: number, to: number, count: number) =>
  Array.from({ length: count }, (_, index) => mix(from, to, index / (count - 1)));

/** Points on a circle, in degrees clockwise from the top. */
export const arc = (radius: number, from = 0, to = 360, centre: Point = { x: 0, y: 0 }) =>
  spread(from, to, radius < 20 ? 21 : 49).map((angle) => ({
    x: centre.x + radius * sin(angle),
    y: centre.y - radius * cos(angle),
  }));

function bendsInwards(kept: Point[], c: Point) {
  const a = kept.at(-2);
  const b = kept.at(-1);
  return a && b && (b.x - a.x) * (c.y - a.y) <= (b.y - a.y) * (c.x - a.x);
}

function halfHull(points: Point[]) {
  const kept: Point[] = [];
  for (const point of points) {
    while (bendsInwards(kept, point)) kept.pop();
    kept.push(point);
  }
  return kept.slice(0, -1);
}

/** The outline of cloth pulled tight around the points: their convex hull. */
export function wrap(points: Point[]) {
  const sorted = points.toSorted((a, b) => a.x - b.x || a.y - b.y);
  return `${through(...halfHull(sorted), ...halfHull(sorted.toReversed()))}Z`;
}
