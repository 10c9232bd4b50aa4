import { At, palette, type Placement } from '../drawing';

export function Drop({ colour = palette.aqua, ...at }: Placement & { colour?: string }) {
  return (
    <At {...at}>
      <path d="M0 -12C3 -6 8 -2 8 3A8 8 0 0 1 -8 3C-8 -2 -3 -6 0 -12" fill={colour} />
    </At>
  );
}
