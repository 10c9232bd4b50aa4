import { At, palette, type Placement, Stroke } from '../../drawing';

const mangoes = [
  [-52, -196],
  [-8, -262],
  [22, -206],
  [62, -226],
] as const;

export function Tree(at: Placement) {
  return (
    <At {...at}>
      <Stroke d="M0 -8V-190M0 -120L34 -180" colour={palette.chai} width={18} />
      <Stroke d="M-52 -206h0M-22 -254h0M30 -252h0M54 -208h0M0 -206h0" colour="#9CCBA4" width={96} />
      {mangoes.map(([x, y]) => (
        <ellipse key={x} cx={x} cy={y} rx={6} ry={8.5} fill={palette.marigold} />
      ))}
    </At>
  );
}
