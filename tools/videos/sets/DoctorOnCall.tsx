import { At, palette, type Placement } from '../drawing';
import { doctor, Figures, standing } from '../figure';
import { Inset } from '../marks';
import { pop } from '../motion';
import { phoning } from './phoning';

/** The doctor at the other end of the line. */
export function DoctorOnCall({ since, scale = 1.3, ...at }: Placement & { since: number }) {
  return (
    <Inset {...at} fill={palette.aqua} scale={scale * pop(since, 0)}>
      <At y={206} scale={0.78}>
        <Figures of={[phoning(doctor, standing, since, { facing: 84 })]} />
      </At>
    </Inset>
  );
}
