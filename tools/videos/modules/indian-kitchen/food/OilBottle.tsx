import { At, palette, type Placement, Stroke } from '../../../drawing';
import { Drop } from '../../../marks';

export function OilBottle(at: Placement) {
  return (
    <At {...at}>
      <Stroke
        d="M-8 -58H8V-44L24 -24V54H-24V-24L-8 -44Z"
        colour={palette.amber}
        fill={palette.marigold}
        width={4}
      />
      <rect x={-22} y={-8} width={44} height={40} fill={palette.white} />
      <Drop y={13} colour={palette.amber} scale={1.2} />
    </At>
  );
}
