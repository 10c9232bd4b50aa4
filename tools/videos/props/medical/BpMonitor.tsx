import { At, Digits, palette, type Placement } from '../../drawing';

interface Props extends Placement {
  systolic?: number;
  diastolic?: number;
  colour?: string;
}

/** Its origin is the middle of its base. */
export function BpMonitor({ systolic, diastolic, colour = palette.ink, ...at }: Props) {
  return (
    <At {...at}>
      <rect
        x={-46}
        y={-84}
        width={92}
        height={82}
        rx={14}
        fill={palette.white}
        stroke={palette.ink}
        strokeWidth={4}
      />
      <rect
        x={-37}
        y={-75}
        width={60}
        height={64}
        rx={7}
        fill={colour === palette.red ? palette.blush : palette.wall}
      />
      <circle cx={34} cy={-24} r={6} fill={palette.teal} />
      <Digits x={-7} y={-57} size={28} colour={colour} value={systolic ?? '– –'} />
      <Digits x={-7} y={-28} size={28} colour={colour} value={diastolic ?? '– –'} />
    </At>
  );
}
