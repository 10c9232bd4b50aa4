import type { ReactNode } from 'react';
import { At, palette, type Placement } from '../../drawing';

/** Children show on the screen. Without any, it is seen from the back. */
export function Phone({ children, ...at }: Placement & { children?: ReactNode }) {
  return (
    <At {...at}>
      <rect x={-10} y={-19} width={20} height={38} rx={4.5} fill={palette.ink} />
      {children && <rect x={-8.5} y={-17} width={17} height={34} rx={3} fill={palette.white} />}
      {children}
    </At>
  );
}
