import { At, palette, type Placement, Stroke } from '../../drawing';

export function Hospital(at: Placement) {
  return (
    <At {...at}>
      <Stroke
        d="M-76 0V-104H-40V-150H40V-104H76V0Z"
        colour={palette.slate}
        fill={palette.white}
        width={4}
      />
      <Stroke d="M0 -136V-96M-20 -116H20" colour={palette.green} width={13} square />
      <Stroke
        d="M-62 -72H64M-62 -36H-40M40 -36H62"
        colour={palette.aqua}
        width={20}
        dash="22 12"
        square
      />
      <rect x={-19} y={-46} width={38} height={45} rx={4} fill={palette.teal} />
    </At>
  );
}
