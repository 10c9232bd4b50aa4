import { arc, At, palette, type Placement, Stroke, through } from '../../drawing';
import { Bolt, Heart } from '../../marks';

export function Aed({ on, ...at }: Placement & { on: boolean }) {
  return (
    <At {...at}>
      <Stroke d="M-26 -56V-74H26V-56" colour={palette.slate} width={10} />
      <rect x={-62} y={-60} width={124} height={124} rx={22} fill={palette.green} />
      <Heart y={-14} scale={1.9} colour={palette.white} />
      <Bolt y={-14} colour={palette.green} />
      <At y={39}>
        <circle r={16} fill={on ? palette.marigold : palette.silver} />
        <Stroke d={`${through(...arc(8, 40, 320))}M0 -10V-1`} colour={palette.ink} width={3} />
      </At>
    </At>
  );
}
