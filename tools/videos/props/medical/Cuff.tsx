import { At, palette, Stroke } from '../../drawing';
import type { Arm } from '../../figure';
import {
  bearing,
  between,
  cos,
  ease,
  mix,
  type Point,
  project,
  sin,
  steady,
  subtract,
} from '../../motion';

interface Props {
  arm: Arm;
  /** Where the tube ends. */
  monitor: Point;
  /** 0 is around the hand, and 1 in place above the elbow. */
  slid?: number;
  /** 0 is snug, and 1 loose or blown up. */
  slack?: number;
}

/** The middle of a cuff that has slid this far up the arm. */
export function cuffPlace({ root, joint, end }: Arm, slid = 1) {
  return between(between(end, joint, steady(slid, 0, 0.65)), root, 0.47 * steady(slid, 0.65, 0.35));
}

export function Cuff({ arm, monitor, slid = 1, slack = 0 }: Props) {
  const { x, y } = project(cuffPlace(arm, slid));
  const angle = mix(
    arm.angle,
    bearing(project(subtract(arm.joint, arm.root))),
    ease(slid, 0.5, 0.3),
  );
  const half = 12 + 4 * slack;
  // The tube leaves down the inside of the arm, over the artery.
  const outlet = {
    x: x + 13 * cos(angle) + 7 * sin(angle),
    y: y + 13 * sin(angle) - 7 * cos(angle),
  };
  const tube = `M${outlet.x} ${outlet.y}C${outlet.x + 22 * cos(angle)} ${outlet.y + 22 * sin(angle)} ${monitor.x - 50} ${monitor.y - 14} ${monitor.x} ${monitor.y}`;
  return (
    <>
      <Stroke d={tube} colour={palette.ink} width={2.6} />
      <At x={x} y={y} rotate={angle}>
        <rect
          x={-15}
          y={-half}
          width={30}
          height={2 * half}
          rx={3 + 4 * slack}
          fill={palette.marigold}
        />
        <rect x={-9} y={1} width={18} height={half - 3} rx={2} fill={palette.amber} />
      </At>
    </>
  );
}
