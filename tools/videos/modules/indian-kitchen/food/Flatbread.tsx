import { At, palette, type Placement, spread, Stroke } from '../../../drawing';
import { cos, sin } from '../../../motion';

const blisters = spread(1, 14, 14)
  .map(
    (n) => `M${10.5 * Math.sqrt(n) * cos(n * 137)} ${10.5 * Math.sqrt(n) * sin(n * 137)}h${n % 3}`,
  )
  .join('');

const kinds = {
  roti: { dough: '#EBCB94', spots: palette.chai, size: 8 },
  papad: { dough: '#F5DC8E', spots: palette.darkWood, size: 3 },
};

export function Flatbread({ kind, ...at }: Placement & { kind: keyof typeof kinds }) {
  const { dough, spots, size } = kinds[kind];
  return (
    <At {...at}>
      <circle r={50} fill={dough} stroke={palette.chai} strokeWidth={2.5} />
      <Stroke d={blisters} colour={spots} width={size} />
    </At>
  );
}
