import { At, palette, type Placement, Stroke } from '../../drawing';

/** Full of water. Its origin is the top of its handle, 92 above its base. */
export function Bucket(at: Placement) {
  return (
    <At {...at}>
      <Stroke d="M-31 34C-30 -11 30 -11 31 34" colour={palette.slate} width={3.5} />
      <Stroke d="M-30 36H30L23 88H-23Z" colour={palette.indigo} fill={palette.indigo} width={8} />
      <ellipse cy={35} rx={33} ry={7} fill={palette.aqua} stroke={palette.indigo} strokeWidth={4} />
    </At>
  );
}
