import { palette, spread } from '../../drawing';
import { Tablet } from '../../props';

/** A mouth that chews what is `left` of a tablet. */
export function Teeth({ open, left }: { open: number; left: number }) {
  const gap = 15 * open;
  return (
    <>
      <rect
        x={-44}
        y={-19 - gap}
        width={88}
        height={38 + 2 * gap}
        rx={24}
        fill={palette.plum}
        stroke={palette.coral}
        strokeWidth={8}
      />
      {[-15 - gap, gap].map((y, row) =>
        spread(-31, 17, 4).map((x) => (
          <rect
            key={`${row} ${x}`}
            x={x}
            y={y}
            width={14}
            height={14}
            rx={4}
            fill={palette.white}
          />
        )),
      )}
      <Tablet scale={1.2 * left} colour={palette.cream} />
    </>
  );
}
