import { At, palette, type Placement, Stroke } from '../../drawing';

export function Pillow(at: Placement) {
  return (
    <At {...at}>
      <Stroke
        d="M-32 -30Q0 -36 32 -30Q38 0 32 30Q0 36 -32 30Q-38 0 -32 -30"
        colour={palette.marigold}
        fill={palette.marigold}
        width={8}
      />
      <Stroke d="M-25 -23H25V23H-25Z" colour={palette.cream} width={3} dash="0 7" />
    </At>
  );
}
