import type { ReactNode } from 'react';
import { At, palette, type Placement, Stroke } from '../../../drawing';

/** A crimped packet standing on its origin. Children are printed on it. */
export function Packet({
  colour,
  children,
  ...at
}: Placement & { colour: string; children: ReactNode }) {
  return (
    <At {...at}>
      <Stroke
        d="M-42 -116H42Q36 -100 42 -60T42 -4H-42Q-48 -20 -42 -60T-42 -116"
        colour={colour}
        fill={colour}
        width={6}
      />
      <Stroke d="M-38 -108H40M-40 -11H42" colour={palette.white} width={6} dash="2 5" square />
      <circle cy={-60} r={32} fill={palette.white} />
      <At y={-60}>{children}</At>
    </At>
  );
}
