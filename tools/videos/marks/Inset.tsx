import type { ReactNode } from 'react';
import { At, palette, type Placement } from '../drawing';

/** A round picture within the picture, 60 in radius. */
export function Inset({
  fill = palette.white,
  children,
  ...at
}: Placement & { fill?: string; children: ReactNode }) {
  return (
    <At {...at}>
      <clipPath id="inset">
        <circle r={60} />
      </clipPath>
      <circle r={62} fill={fill} stroke={palette.shadow} strokeWidth={4} />
      <g clipPath="url(#inset)">{children}</g>
    </At>
  );
}
