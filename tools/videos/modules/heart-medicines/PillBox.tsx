import { At, palette, type Placement, spread } from '../../drawing';
import { clamp, type Point } from '../../motion';
import { Moon, Sun, Tablet } from '../../props';

interface Props extends Placement {
  /** How far each tablet has dropped into its cell, from 0 to 1. Row 0 is the morning. */
  filled: (day: number, row: number) => number;
}

export const cell = (day: number, row: number): Point => ({ x: day * 40 - 98, y: row * 46 - 23 });

const cells = [0, 1].flatMap((row) =>
  spread(0, 6, 7).map((day) => ({ day, row, ...cell(day, row) })),
);

/** A week of mornings and nights. */
export function PillBox({ filled, ...at }: Props) {
  return (
    <At {...at}>
      <rect x={-168} y={-53} width={338} height={106} rx={16} fill={palette.teal} />
      <Sun x={-142} y={-23} scale={0.52} />
      <Moon x={-142} y={23} scale={0.62} />
      {cells.map(({ x, y }, index) => (
        <rect key={index} x={x - 18} y={y - 20} width={36} height={40} rx={8} fill={palette.wall} />
      ))}
      {cells.map(({ day, row, x, y }, index) => (
        <Tablet
          key={index}
          x={x}
          y={y - 70 * (1 - filled(day, row))}
          opacity={clamp(3 * filled(day, row))}
          colour={row ? palette.coral : palette.marigold}
        />
      ))}
    </At>
  );
}
