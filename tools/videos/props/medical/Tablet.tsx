import { At, palette, type Placement, Stroke } from '../../drawing';

export function Tablet({ colour = palette.white, ...at }: Placement & { colour?: string }) {
  return (
    <At rotate={-14} {...at}>
      <Stroke
        d="M-13 -2V3A13 8.5 0 0 0 13 3V-2Z"
        colour={palette.slate}
        fill={palette.silver}
        width={1.3}
      />
      <ellipse cy={-2} rx={13} ry={8.5} fill={colour} stroke={palette.slate} strokeWidth={1.3} />
      <Stroke d="M-3 3L3 -7" colour={palette.slate} width={1} />
    </At>
  );
}
