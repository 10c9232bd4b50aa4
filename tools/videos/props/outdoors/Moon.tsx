import { At, palette, type Placement, Stroke } from '../../drawing';

export function Moon({ colour = palette.cream, ...at }: Placement & { colour?: string }) {
  return (
    <At {...at}>
      <Stroke
        d="M-2 -21A21 21 0 1 0 21 5A18 18 0 0 1 -2 -21"
        colour={colour}
        fill={colour}
        width={3}
      />
    </At>
  );
}
