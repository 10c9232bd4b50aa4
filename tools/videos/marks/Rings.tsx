import { At, palette, type Placement } from '../drawing';
import { mix } from '../motion';

/** A throbbing spot: where it hurts, or where to look. */
export function Rings({
  t,
  colour = palette.red,
  ...at
}: Placement & { t: number; colour?: string }) {
  return (
    <At {...at}>
      {[0, 0.5].map((lag) => {
        const grown = (t / 1.4 + lag) % 1;
        return (
          <circle
            key={lag}
            r={mix(9, 30, grown)}
            fill={colour}
            fillOpacity={0.35}
            stroke={colour}
            strokeWidth={2}
            opacity={1 - grown}
          />
        );
      })}
      <circle r={8} fill={colour} stroke={palette.white} strokeWidth={2} />
    </At>
  );
}
