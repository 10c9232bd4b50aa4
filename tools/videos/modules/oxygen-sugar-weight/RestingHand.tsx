import type { ReactNode } from 'react';
import { At, palette, type Placement } from '../../drawing';
import { father } from '../../figure';
import type { Point } from '../../motion';
import { indexTip, LargeHand } from '../../props';

/** Where the clip sits once it is over the nail. */
export const clipped: Point = { x: indexTip.x - 26, y: indexTip.y };

/** A hand at rest on a cushion, index finger out. Children share its coordinates. */
export function RestingHand({ children, ...at }: Placement & { children: ReactNode }) {
  return (
    <At y={-95} {...at}>
      <rect x={-70} y={-8} width={230} height={62} rx={28} fill={palette.marigold} />
      <LargeHand person={father} pointing curl={0.9} />
      {children}
    </At>
  );
}
