// Marks of one look are drawn as one path, so that hundreds cost no more views than one.
import type { Direction } from '@dilasa/core/readings';
import { DAY, elapsed } from '@dilasa/core/time';
import type { Mark } from './layout';

type Place = Pick<Mark, 'x' | 'y'>;

/** A line across a longer silence would suggest values that nobody measured. */
const LONGEST_JOIN = 10 * DAY;

const at = (x: number, y: number) => `${x.toFixed(1)} ${y.toFixed(1)}`;

export const dot = ({ x, y }: Place, radius: number) =>
  `M${at(x - radius, y)}a${radius} ${radius} 0 1 0 ${2 * radius} 0a${radius} ${radius} 0 1 0 ${-2 * radius} 0`;

export function triangle({ x, y }: Place, direction: Direction, reach: number) {
  const rise = direction === 'high' ? reach : -reach;
  return `M${at(x, y - rise)}L${at(x + reach, y + rise * 0.8)}h${-2 * reach}z`;
}

export const line = (marks: Mark[]) =>
  marks
    .map(({ point, x, y }, index) => {
      const previous = marks[index - 1]?.point;
      const isJoined = previous && elapsed(previous.takenAt, point.takenAt) <= LONGEST_JOIN;
      return `${isJoined ? 'L' : 'M'}${at(x, y)}`;
    })
    .join('');
