import type { ComponentProps } from 'react';
import { father, type Person, type Pose, type Reach, seated } from '../../figure';
import type { Point } from '../../motion';
import { BpMonitor, Chair, Table } from '../../props';

/** With his sleeve up, so that the cuff goes on bare skin. */
export const bareArmed: Person = { ...father, sleeveLength: 0.2 };

export const seat = { x: -70, facing: 18 };

const TABLE_HEIGHT = 130;

export const monitorSocket: Point = { x: 88, y: -TABLE_HEIGHT - 30 };

/** Rests the forearm on the table, which brings the upper arm level with the heart. */
export const armOnTable = (by = 1): Reach => ({ to: [16, -TABLE_HEIGHT - 11, 30], by, angle: 0 });

export const seatedWell: Pose = { ...seated, leftHand: [30, 88, -34], elbows: [-0.4, 1, 0.1] };

/** The chair, the table and the monitor on it. */
export function BpCorner(display: ComponentProps<typeof BpMonitor>) {
  return (
    <>
      <Chair {...seat} />
      <Table x={72} height={TABLE_HEIGHT} length={230} />
      <BpMonitor x={134} y={-TABLE_HEIGHT} {...display} />
    </>
  );
}
