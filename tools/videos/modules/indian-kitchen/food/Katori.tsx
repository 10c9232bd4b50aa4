import { At, palette, type Placement, Stroke } from '../../../drawing';

/** A small steel bowl, from above. */
export function Katori({ filling, ...at }: Placement & { filling: string }) {
  return (
    <At {...at}>
      <circle r={38} fill={filling} stroke={palette.steel} strokeWidth={7} />
      <Stroke d="M-8 -4l5 -3M6 2l4 4M-3 9h1" colour={palette.leaf} width={5} />
    </At>
  );
}
