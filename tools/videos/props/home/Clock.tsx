import { arc, At, palette, type Placement, spread, Stroke, through } from '../../drawing';
import { cos, sin } from '../../motion';

/** Shows so many minutes past ten. A wedge marks them when `shaded`. */
export function Clock({
  minutes,
  shaded,
  ...at
}: Placement & { minutes: number; shaded?: boolean }) {
  const hand = (angle: number, length: number) =>
    `M0 0L${length * sin(angle)} ${-length * cos(angle)}`;
  const ticks = spread(0, 330, 12).map((angle) => `M${34 * sin(angle)} ${34 * cos(angle)}h0`);
  return (
    <At {...at}>
      <circle r={44} fill={palette.white} stroke={palette.wood} strokeWidth={7} />
      {shaded && <path d={`${through(...arc(39, 0, minutes * 6))}L0 0Z`} fill={palette.coral} />}
      <Stroke d={ticks.join('')} colour={palette.steel} width={4} />
      <Stroke
        d={hand(minutes * 6, 28) + hand(300 + minutes / 2, 18)}
        colour={palette.ink}
        width={5}
      />
    </At>
  );
}
