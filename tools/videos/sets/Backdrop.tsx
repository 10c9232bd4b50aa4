import type { ReactNode } from 'react';
import { palette } from '../drawing';

/** The soft disc on a plain wall, for close-ups and views from above. */
export function Backdrop({ children }: { children: ReactNode }) {
  return (
    <>
      <rect x={-500} y={-380} width={1000} height={460} fill={palette.wall} />
      <circle cy={-154} r={192} fill={palette.paper} />
      {children}
    </>
  );
}
