import { At, palette, type Placement, spread } from '../../drawing';
import { sin } from '../../motion';

/** Salt that falls so far from the origin. */
export function Grains({ t, fall, ...at }: Placement & { t: number; fall: number }) {
  return (
    <At {...at}>
      {spread(0, 0.92, 12).map((lead, index) => {
        const fallen = (t * 1.2 + lead) % 1;
        return (
          <rect
            key={lead}
            x={16 * sin(index * 137) * (0.4 + fallen) - 3}
            y={fall * fallen}
            width={7}
            height={7}
            rx={1.5}
            fill={palette.white}
            stroke={palette.steel}
          />
        );
      })}
    </At>
  );
}
