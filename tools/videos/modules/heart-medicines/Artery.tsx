import { At, palette, type Placement, spread, Stroke } from '../../drawing';
import { ease, sin } from '../../motion';

interface Props extends Placement {
  /** How far the blood has moved. */
  flowed: number;
  /** 1 is a clot that blocks it. */
  clotted: number;
}

const mesh = spread(-130, 78, 5)
  .map((x) => `M${x} -56l52 56l-52 56M${x + 52} -56l-52 56l52 56`)
  .join('');
const lumps = [
  [-40, 42],
  [20, -42],
  [10, 40],
  [-30, -38],
  [56, 36],
  [60, -34],
  [-8, 8],
  [34, -2],
] as const;

/** An artery cut open along its length, held wide by a stent. */
export function Artery({ flowed, clotted, ...at }: Props) {
  return (
    <At {...at}>
      <rect
        x={-520}
        y={-68}
        width={1040}
        height={136}
        fill={palette.blush}
        stroke={palette.coral}
        strokeWidth={22}
      />
      {spread(0, 960, 25).map((start, index) => (
        <At
          key={start}
          x={((start + flowed) % 1000) - 500}
          y={38 * sin(index * 137)}
          rotate={index * 50}
        >
          <ellipse rx={11} ry={7} fill={palette.coral} stroke={palette.red} strokeWidth={7} />
        </At>
      ))}
      {lumps.map(([x, y], index) => (
        <circle
          key={x}
          cx={x}
          cy={y}
          r={29 * ease(clotted, index * 0.08, 0.4)}
          fill={palette.plum}
        />
      ))}
      <Stroke d={mesh} colour={palette.steel} width={5} />
    </At>
  );
}
