import { At, palette, type Placement, Stroke } from '../drawing';

/** Points right, with its tip at its origin. */
export function Arrow({
  length = 44,
  colour = palette.teal,
  ...at
}: Placement & { length?: number; colour?: string }) {
  return (
    <At {...at}>
      <Stroke d={`M${-length} 0H0M-13 -13L0 0L-13 13`} colour={colour} width={7} />
    </At>
  );
}
