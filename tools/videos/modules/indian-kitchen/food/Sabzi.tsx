import { At, palette, type Placement, Stroke } from '../../../drawing';
import { cos, sin } from '../../../motion';

const pieces = Array.from({ length: 7 }, () => [
  palette.green,
  palette.mint,
  palette.clay,
  palette.green,
]).flat();

/** A helping of mixed vegetables, from above. */
export function Sabzi(at: Placement) {
  return (
    <At {...at}>
      <Stroke
        d="M-18 -16L16 -20L22 14L-14 22Z"
        colour={palette.leaf}
        fill={palette.leaf}
        width={70}
      />
      {pieces.map((colour, n) => (
        <At
          key={n}
          x={9 * Math.sqrt(n) * cos(n * 137.5)}
          y={9 * Math.sqrt(n) * sin(n * 137.5)}
          rotate={n * 70}
        >
          <Stroke d="M-4 0H4" colour={colour} width={9} />
        </At>
      ))}
    </At>
  );
}
