import { At, palette, type Placement, Stroke } from '../../../drawing';

/** The glazed jar that pickle is kept in, with a raw mango on its side. */
export function Pickle(at: Placement) {
  return (
    <At {...at}>
      <Stroke
        d="M-44 -76Q-50 -30 -36 -3H36Q50 -30 44 -76Z"
        colour={palette.sand}
        fill={palette.white}
        width={4}
      />
      <Stroke
        d="M-44 -76Q-40 -100 -24 -104H24Q40 -100 44 -76Z"
        colour={palette.amber}
        fill={palette.amber}
        width={5}
      />
      <Stroke d="M-24 -112H24M0 -122v4" colour={palette.wood} width={13} />
      <path
        d="M2 -60C28 -58 24 -18 -14 -16C-22 -18 -12 -26 -14 -40S-8 -60 2 -60"
        fill={palette.leaf}
      />
      <Stroke d="M2 -59l3 -7l10 -1" colour={palette.green} width={3.5} />
    </At>
  );
}
