import { At, Digits, palette, type Placement, Stroke } from '../../drawing';

interface Props extends Placement {
  sugar?: number;
  colour?: string;
  wet?: boolean;
}

/** Its origin is the tip of the test strip, which points down. */
export function Glucometer({ sugar, colour = palette.green, wet = true, ...at }: Props) {
  return (
    <At {...at}>
      <rect
        x={-6}
        y={-40}
        width={12}
        height={40}
        fill={palette.white}
        stroke={palette.steel}
        strokeWidth={2}
      />
      {wet && <rect x={-3} y={-15} width={6} height={15} fill={palette.red} />}
      <rect x={-44} y={-122} width={88} height={92} rx={22} fill={palette.indigo} />
      <rect x={-35} y={-112} width={70} height={48} rx={11} fill={palette.white} />
      <Digits y={-88} size={36} value={sugar ?? '– –'} colour={colour} />
      <Stroke d="M-14 -47H-10M10 -47H14" colour={palette.aqua} width={11} />
    </At>
  );
}
