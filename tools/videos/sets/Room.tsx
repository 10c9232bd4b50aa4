import type { ReactNode } from 'react';
import { At, palette } from '../drawing';
import { Backdrop } from './Backdrop';

interface Props {
  /** Moves the camera closer, keeping the floor where it is. */
  zoom?: number;
  /** The x of the stage that is in the middle of the picture. */
  centre?: number;
  children: ReactNode;
}

export function Room({ zoom = 1, centre = 0, children }: Props) {
  return (
    <Backdrop>
      <At scale={zoom} y={8}>
        <rect x={-500} y={-32} width={1000} height={120} fill={palette.floor} />
        <At x={-centre}>{children}</At>
      </At>
    </Backdrop>
  );
}
