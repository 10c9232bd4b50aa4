import { arc, palette, wrap } from '../../drawing';
import { project } from '../../motion';
import type { Body } from '../body';

/** A pool on the floor, under the feet and under whatever else is near it. */
export function Shadow({ body }: { body: Body }) {
  const legs = [body.leftLeg, body.rightLeg].flatMap(({ joint, end, toe }) => [joint, end, toe]);
  const edge = [...legs, body.hips, body.collar, body.head]
    .filter(([, y]) => y > -45)
    .flatMap(([x, , z]) => arc(1).map((rim) => project([x + 30 * rim.x, 0, z + 40 * rim.y])));
  return <path d={wrap(edge)} fill={palette.teal} fillOpacity={0.11} />;
}
