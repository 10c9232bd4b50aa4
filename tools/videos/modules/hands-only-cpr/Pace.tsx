import { CPR_RATE } from '@dilasa/core/training';
import { At, Digits, palette, type Placement } from '../../drawing';
import { Heart } from '../../marks';
import { mix } from '../../motion';

/** A heart that is squeezed on each beat, around the number of beats a minute. */
export function Pace({ pressed, ...at }: Placement & { pressed: number }) {
  return (
    <At {...at}>
      <Heart y={4} scale={mix(3, 2.5, pressed)} />
      <Digits size={26} value={CPR_RATE.beat} colour={palette.white} />
    </At>
  );
}
