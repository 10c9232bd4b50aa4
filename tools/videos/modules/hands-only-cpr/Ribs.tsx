import { At, palette, type Placement, spread, Stroke } from '../../drawing';

/** The breastbone and ribs, as if seen through the skin. The origin is where to push. */
export function Ribs(at: Placement) {
  const rib = (y: number, side: number) => `M${side * 12} ${y}q${side * 26} 14 ${side * 54} 2`;
  const ribs = spread(-56, 20, 5).flatMap((y) => [rib(y, -1), rib(y, 1)]);
  return (
    <At {...at}>
      <Stroke d={ribs.join('')} colour={palette.cream} width={7} />
      <Stroke d="M0 -62V22" colour={palette.white} width={18} />
    </At>
  );
}
