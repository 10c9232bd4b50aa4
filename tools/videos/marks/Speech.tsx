import { At, palette, type Placement, Stroke } from '../drawing';

const lines = {
  clear: 'M2 -52H54M2 -36H36',
  slurred: 'M0 -42c8 -26 18 14 8 8s10 -30 16 -14s-8 20 4 10s16 -20 12 -4s8 8 16 -8',
  broken: 'M2 -44H12M27 -44h0M40 -44h0M53 -44h0',
};

/** A speech bubble whose tail is at the origin. */
export function Speech({ kind = 'clear', ...at }: Placement & { kind?: keyof typeof lines }) {
  return (
    <At {...at}>
      <Stroke
        d="M0 0L4 -18Q-16 -18 -16 -38V-50Q-16 -70 4 -70H52Q72 -70 72 -50V-38Q72 -18 52 -18H22Z"
        colour={palette.shadow}
        fill={palette.white}
        width={3}
      />
      <Stroke
        d={lines[kind]}
        colour={kind === 'clear' ? palette.teal : palette.red}
        width={kind === 'slurred' ? 3.5 : 6}
      />
    </At>
  );
}
