import { palette, spread, Stroke } from '../../drawing';
import { Drop } from '../../marks';

const stitches = spread(-128, -40, 7)
  .map((y) => `M-6 ${y}H6`)
  .join('');

/** The wound down the breastbone after a bypass. Its lower end grows `inflamed`. */
export function Scar({ inflamed }: { inflamed: number }) {
  return (
    <>
      <ellipse cy={-52} rx={19} ry={26} fill={palette.red} opacity={0.6 * inflamed} />
      <Stroke d={`M0 -138V-30${stitches}`} colour={palette.darkWood} width={2.6} />
      <Drop x={3} y={-44} colour={palette.cream} scale={0.55 * inflamed} />
    </>
  );
}
