import { At, type Placement } from '../drawing';
import { sin } from '../motion';
import { Drop } from './Drop';

const beads = [
  [-25, -20],
  [26, -16],
  [-40, -22],
  [42, -24],
] as const;

/** Beads that run down around a head at the origin. */
export function Sweat({ t, ...at }: Placement & { t: number }) {
  return (
    <At {...at}>
      {beads.map(([x, y], index) => {
        const run = (t / 1.8 + index * 0.3) % 1;
        return <Drop key={x} x={x} y={y + 20 * run} scale={0.5 * Math.sqrt(sin(180 * run))} />;
      })}
    </At>
  );
}
