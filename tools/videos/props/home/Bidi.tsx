import { At, palette, type Placement, Stroke } from '../../drawing';

export function Bidi({ lit, ...at }: Placement & { lit?: boolean }) {
  return (
    <At {...at}>
      <Stroke d="M-32 22L22 0L26 9Z" colour={palette.darkWood} fill={palette.darkWood} width={5} />
      <Stroke d="M-17 13L-14 21M24 -1L28 8" colour={palette.coral} width={5} />
      {lit && <Stroke d="M27 -10q-9 -7 0 -13t0 -13" colour={palette.steel} width={3} />}
    </At>
  );
}
