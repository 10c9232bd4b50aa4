import { along } from '../../drawing';
import { type Blocking, facingRight, offset, turn } from '../../figure';
import type { Vec } from '../../motion';

export type Standing = Pick<Blocking, 'x' | 'depth' | 'facing'>;

/** Makes paths through [forward, down, right] places, so that furniture turns as a figure does. */
export function frameAt({ x = 0, depth = 0, facing = 0 }: Standing) {
  const axes = turn(facingRight, 'forward', 'right', facing);
  return (...places: Vec[]) => along(...places.map((to) => offset([x, 0, depth], axes, to)));
}
