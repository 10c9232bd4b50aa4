import type { ReactNode } from 'react';
import { At, palette, type Placement, spread, Stroke } from '../../drawing';

/** A barred window under a string of mango leaves and marigolds. Children are seen through it. */
export function Window({
  sky = '#BFE5EA',
  children,
  ...at
}: Placement & { sky?: string; children?: ReactNode }) {
  return (
    <At {...at}>
      <svg x={-50} y={-56} width={100} height={112} viewBox="-50 -56 100 112">
        <rect x={-50} y={-56} width={100} height={112} fill={sky} />
        {children}
      </svg>
      <Stroke d="M-25 -56V56M0 -56V56M25 -56V56M-50 8H50" colour={palette.white} width={3} />
      <Stroke d="M-50 -56H50V56H-50ZM-58 58H58" colour={palette.white} width={8} />
      {spread(-48, 48, 7).map((x) => (
        <At key={x} x={x} y={-58}>
          <path d="M0 0Q9 12 0 25Q-9 12 0 0" fill={palette.leaf} />
          <circle r={6} fill={palette.marigold} />
        </At>
      ))}
    </At>
  );
}
