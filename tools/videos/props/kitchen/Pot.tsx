import { At, palette, type Placement, Stroke } from '../../drawing';

/** A steel pot with a flared rim. Its origin is the middle of its base. */
export function Pot(at: Placement) {
  return (
    <At {...at}>
      <Stroke
        d="M-34 -52Q-58 -4 -26 -3H26Q58 -4 34 -52Z"
        colour={palette.steel}
        fill={palette.steel}
        width={6}
      />
      <Stroke d="M-29 -36Q-35 -22 -29 -14" colour={palette.silver} width={5} />
      <ellipse
        cy={-55}
        rx={42}
        ry={8}
        fill={palette.marigold}
        stroke={palette.silver}
        strokeWidth={5}
      />
    </At>
  );
}
