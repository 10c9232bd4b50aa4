import { At, Digits, palette, type Placement, Stroke } from '../../drawing';

interface Props extends Placement {
  oxygen?: number;
  colour?: string;
  /** How far the clip is open, from 0 to 1. */
  open?: number;
  /** The height of the pulse bar, from 0 to 1. */
  pulse?: number;
}

/** Its origin is the mouth of the clip. */
export function Oximeter({ oxygen, colour = palette.ink, open = 0, pulse = 0, ...at }: Props) {
  return (
    <At {...at}>
      <At x={90} rotate={-12 * open}>
        <rect x={-90} y={0} width={112} height={22} rx={11} fill={palette.slate} />
      </At>
      <At x={90} rotate={12 * open}>
        <rect x={-90} y={-64} width={112} height={63} rx={18} fill={palette.teal} />
        <rect x={-80} y={-55} width={92} height={45} rx={10} fill={palette.white} />
        <Digits x={-42} y={-33} size={38} value={oxygen ?? '– –'} colour={colour} />
        <Stroke d={`M0 -19v${-27 * pulse}`} colour={palette.aqua} width={7} />
      </At>
    </At>
  );
}
