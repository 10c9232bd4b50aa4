import { At, palette, type Placement, Stroke } from '../drawing';

const badges = {
  tick: { colour: palette.green, d: 'M-9 1L-3 7L9 -6' },
  cross: { colour: palette.red, d: 'M-7 -7L7 7M7 -7L-7 7' },
  warning: { colour: palette.amber, d: 'M0 -10V2M0 10V10.1' },
  question: { colour: palette.amber, d: 'M-6 -6C-6 -14 7 -14 7 -6C7 -1 0 -2 0 3M0 11V11.1' },
};

/** A verdict that reads by its shape as well as its colour. */
export function Badge({ kind, ...at }: Placement & { kind: keyof typeof badges }) {
  return (
    <At {...at}>
      <circle r={22} fill={badges[kind].colour} stroke={palette.white} strokeWidth={4} />
      <Stroke d={badges[kind].d} colour={palette.white} width={5} />
    </At>
  );
}
