import { At, palette, type Placement } from '../drawing';

export function Heart({ colour = palette.red, ...at }: Placement & { colour?: string }) {
  return (
    <At {...at}>
      <path
        d="M0 15C-8 9 -17 2 -17 -6C-17 -17 -4 -18 0 -9C4 -18 17 -17 17 -6C17 2 8 9 0 15"
        fill={colour}
      />
    </At>
  );
}
