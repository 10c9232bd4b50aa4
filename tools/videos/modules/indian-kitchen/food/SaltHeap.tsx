import { At, palette, type Placement, Stroke } from '../../../drawing';

export function SaltHeap(at: Placement) {
  return (
    <At {...at}>
      <Stroke
        d="M-50 0Q-26 -14 -10 -36Q0 -46 10 -36Q26 -14 50 0Q0 10 -50 0"
        colour={palette.silver}
        fill={palette.white}
        width={1.5}
      />
      <Stroke
        d="M-20 -6h0M-4 -22h0M8 -10h0M24 -3h0M-6 -2h0M5 -30h0"
        colour={palette.silver}
        width={2.5}
      />
    </At>
  );
}
