import { At, palette, type Placement } from '../../drawing';

export function Cloud({ colour = palette.steel, ...at }: Placement & { colour?: string }) {
  return (
    <At {...at}>
      <path d="M-30 20A17 17 0 0 1 -30 -14A25 25 0 0 1 17 -18A20 20 0 1 1 28 20Z" fill={colour} />
    </At>
  );
}
