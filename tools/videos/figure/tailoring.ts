import { along, arc, spread, wrap } from '../drawing';
import {
  add,
  between,
  clamp,
  cos,
  cross,
  dot,
  mix,
  project,
  sin,
  subtract,
  times,
  towardsCamera,
  unit,
  type Vec,
} from '../motion';
import { offset } from './axes';
import type { Body } from './body';
import type { Person } from './cast';
import { onTrunk } from './landmarks';

/** A slice through the trunk: how far below the shoulders, and half its depth and width. */
type Slice = readonly [down: number, depth: number, width: number];

const builds = {
  broad: {
    neck: [-12, 13, 15],
    shoulders: [-2, 20, 34],
    chest: [26, 24, 33],
    waist: [66, 25, 32],
    seat: [102, 23, 33],
  },
  slight: {
    neck: [-11, 12, 13],
    shoulders: [-2, 17, 29],
    chest: [28, 23, 28],
    waist: [60, 20, 25],
    seat: [102, 23, 33],
  },
} satisfies Record<Person['build'], Record<string, Slice>>;

/** Cloth is cut this much too small and outlined, which rounds its corners. */
export const SEAM = 6;

const around = spread(0, 345, 24);

/** How far the front of the trunk has moved at this level: most at the breastbone. */
const heave = (body: Body, down: number, angle: number) =>
  body.pose.chest * clamp(1 - Math.abs(down - 27) / 60) * clamp(2 * cos(angle));

function ring(body: Body, [down, depth, width]: Slice) {
  return around.map((angle) =>
    project(
      onTrunk(body, [
        (depth - SEAM) * cos(angle) + heave(body, down, angle),
        down,
        (width - SEAM) * sin(angle),
      ]),
    ),
  );
}

/** A loop of cloth around a bone, part of the way along it. */
function hem(body: Body, from: Vec, to: Vec, share: number, radius: number) {
  const { right } = body.trunk;
  const front = unit(cross(subtract(to, from), right));
  return around.map((angle) =>
    project(
      add(
        between(from, to, share),
        times(front, radius * cos(angle)),
        times(right, radius * sin(angle)),
      ),
    ),
  );
}

/** The cloth from the neck to the waist. */
export function bodice(body: Body) {
  const { neck, shoulders, chest, waist } = builds[body.person.build];
  const panel = (...slices: Slice[]) => wrap(slices.flatMap((slice) => ring(body, slice)));
  return panel(neck, shoulders, chest) + panel(chest, waist);
}

/** The cloth that falls from the waist over this share of the thighs. */
export function tails(body: Body, length: number) {
  const hems = [body.leftLeg, body.rightLeg].flatMap(({ root, joint }) => [
    ...hem(body, root, joint, 0, 10),
    ...hem(body, root, joint, length, 11 + 2 * length),
  ]);
  const { waist, seat } = builds[body.person.build];
  const hips = ring(body, seat);
  return wrap([...ring(body, waist), ...hips]) + wrap([...hips, ...hems]);
}

/** A sari's fall, between two shares of the way from the knees to the ankles. */
export function drape(body: Body, from: number, to: number) {
  return wrap(
    [body.leftLeg, body.rightLeg].flatMap(({ joint, end }) => [
      ...(from ? hem(body, joint, end, from, 13) : arc(13, 0, 360, project(joint))),
      ...hem(body, joint, end, to, 13),
    ]),
  );
}

/** A place on the clothes: degrees to the right of the buttons, and how far below the shoulders. */
type Stitch = readonly [angle: number, down: number];

function onCloth(body: Body, [angle, down]: Stitch) {
  const build = builds[body.person.build];
  const slices: Slice[] = Object.values(build);
  const above = slices.findLast(([level]) => level <= down) ?? build.neck;
  const below = slices.find(([level]) => level > down) ?? build.seat;
  const share = clamp((down - above[0]) / (below[0] - above[0] || 1));
  const depth = mix(above[1], below[1], share) - 3;
  const width = mix(above[2], below[2], share) - 3;
  return onTrunk(body, [depth * cos(angle) + heave(body, down, angle), down, width * sin(angle)]);
}

/** The parts of a line over the clothes that face the viewer. */
export function sew(body: Body, ...stitches: Stitch[]) {
  const shows = ([angle]: Stitch) =>
    dot(offset([0, 0, 0], body.trunk, [cos(angle), 0, sin(angle)]), towardsCamera) > 0;
  return stitches
    .map((from, index) => {
      const to = stitches[index + 1] ?? from;
      const run = spread(0, 1, 6).map((share): Stitch => [
        mix(from[0], to[0], share),
        mix(from[1], to[1], share),
      ]);
      return along(...run.filter(shows).map((stitch) => onCloth(body, stitch)));
    })
    .join('');
}
