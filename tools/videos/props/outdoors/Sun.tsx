import { At, palette, type Placement, spread, Stroke } from '../../drawing';
import { cos, sin } from '../../motion';

export function Sun(at: Placement) {
  const rays = spread(0, 315, 8).map(
    (angle) => `M${27 * cos(angle)} ${27 * sin(angle)}l${7 * cos(angle)} ${7 * sin(angle)}`,
  );
  return (
    <At {...at}>
      <circle r={19} fill={palette.marigold} />
      <Stroke d={rays.join('')} colour={palette.marigold} width={5} />
    </At>
  );
}
