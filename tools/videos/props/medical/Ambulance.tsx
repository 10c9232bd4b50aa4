import { At, palette, type Placement, Stroke } from '../../drawing';
import { swing } from '../../motion';

/** Faces left. `t` flashes its light. */
export function Ambulance({ t = 0, ...at }: Placement & { t?: number }) {
  return (
    <At {...at}>
      <At x={-22} y={-112} opacity={1 - Math.round(swing(t, 0.7))}>
        <Stroke d="M-22 -6L-31 -11M0 -18V-28M22 -6L31 -11" colour={palette.red} width={5} />
      </At>
      <rect x={-35} y={-121} width={26} height={20} rx={8} fill={palette.red} />
      <Stroke
        d="M-98 -20V-52L-66 -100Q-63 -105 -56 -105H88Q98 -105 98 -95V-20Z"
        colour={palette.slate}
        fill={palette.white}
        width={4}
      />
      <Stroke d="M-82 -61L-61 -92H-38V-61Z" colour={palette.aqua} fill={palette.aqua} width={4} />
      <Stroke d="M-96 -42H96" colour={palette.red} width={11} square />
      <Stroke d="M32 -94V-58M14 -76H50" colour={palette.green} width={11} square />
      {[-56, 58].map((x) => (
        <circle
          key={x}
          cx={x}
          cy={-18}
          r={13}
          fill={palette.silver}
          stroke={palette.ink}
          strokeWidth={10}
        />
      ))}
    </At>
  );
}
