import { At, palette, type Placement } from '../../drawing';

/** A folded cloth, pressed on a wound. */
export function Pad(at: Placement) {
  return (
    <At {...at}>
      <rect
        x={-19}
        y={-8}
        width={38}
        height={17}
        rx={5}
        fill={palette.white}
        stroke={palette.steel}
        strokeWidth={1.5}
      />
    </At>
  );
}
