import type { ReactNode } from 'react';
import { At, palette } from '../../drawing';
import { Backdrop } from '../../sets';

/** A close-up of the kitchen's stone counter. Children stand on it at y = 0. */
export function Counter({ children }: { children: ReactNode }) {
  return (
    <Backdrop>
      <rect x={-500} y={-58} width={1000} height={120} fill={palette.slate} />
      <rect x={-500} y={14} width={1000} height={60} fill={palette.wood} />
      <At y={-24}>{children}</At>
    </Backdrop>
  );
}
