import { At, palette, type Placement, Stroke } from '../../drawing';

/** A striped cotton rug, centred on its origin. */
export function Dhurrie({ width, height, ...at }: Placement & { width: number; height: number }) {
  const stripes = (inset: number) =>
    [-1, 1].map((side) => `M${side * (width / 2 - inset)} ${-height / 2}v${height}`).join('');
  return (
    <At {...at}>
      <Stroke d={stripes(0)} colour={palette.white} width={18} dash="3 5" square />
      <rect
        x={-width / 2}
        y={-height / 2}
        width={width}
        height={height}
        rx={3}
        fill={palette.cream}
      />
      <Stroke d={stripes(14)} colour={palette.coral} width={10} square />
      <Stroke d={stripes(29)} colour={palette.marigold} width={5} square />
    </At>
  );
}
