import { At, palette, type Placement, Stroke } from '../drawing';

export function Sparkle(at: Placement) {
  return (
    <At {...at}>
      <Stroke
        d="M0 -10Q1 -1 10 0Q1 1 0 10Q-1 1 -10 0Q-1 -1 0 -10"
        colour={palette.marigold}
        fill={palette.marigold}
        width={3}
      />
    </At>
  );
}
