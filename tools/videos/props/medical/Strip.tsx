import { At, palette, type Placement } from '../../drawing';
import { Tablet } from './Tablet';

/** A blister strip of tablets. */
export function Strip({ colour = palette.coral, ...at }: Placement & { colour?: string }) {
  return (
    <At {...at}>
      <rect
        x={-25}
        y={-38}
        width={50}
        height={76}
        rx={7}
        fill={palette.silver}
        stroke={palette.steel}
        strokeWidth={2.5}
      />
      {[-23, 0, 23].map((y) =>
        [-11, 11].map((x) => <Tablet key={x} x={x} y={y} scale={0.68} colour={colour} />),
      )}
    </At>
  );
}
