import { palette, type Placement } from '../drawing';
import { Inset } from '../marks';
import { ease, mix, pop } from '../motion';
import { Ambulance } from '../props';

/** Stands for the ambulance's number, which differs from place to place. */
export function AmbulanceOnCall({ since, scale = 1.2, ...at }: Placement & { since: number }) {
  return (
    <Inset {...at} fill={palette.blush} scale={scale * pop(since, 0)}>
      <Ambulance t={since} x={mix(110, 0, ease(since, 0.1, 1))} y={30} scale={0.47} />
    </Inset>
  );
}
