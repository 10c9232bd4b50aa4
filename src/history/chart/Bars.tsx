import { verdictOf } from '@dilasa/core/readings';
import { G, Path, Rect } from 'react-native-svg';
import { useNow } from '@/api/clock';
import { useColors } from '@/ui';
import type { MarksProps } from './Lines';
import { triangle } from './shapes';

const WIDEST = 28;
/** So that a day of no steps can be told from a day with no count. */
const LOWEST = 2;

/** A bar for each day's total. A day out of range carries a triangle. */
export function Bars({ layout: { marks, plot, dayWidth }, target, selected }: MarksProps) {
  const colors = useColors();
  const now = useNow();
  const width = Math.min(dayWidth * 0.66, WIDEST);

  return marks.map(({ point, x, y }) => {
    const verdict = verdictOf(point, target, now);
    const finding = typeof verdict === 'string' ? undefined : verdict;
    const color = colors[finding?.severity ?? 'accent'];
    const height = Math.max(plot.bottom - y, LOWEST);
    return (
      <G key={point.id}>
        <Rect
          x={x - width / 2}
          y={plot.bottom - height}
          width={width}
          height={height}
          rx={Math.min(width / 2, 5)}
          fill={point === selected ? colors.ink : color}
        />
        {finding && (
          <Path
            d={triangle({ x, y: y - 8 }, finding.direction, Math.min(dayWidth * 0.45, 5))}
            fill={color}
          />
        )}
      </G>
    );
  });
}
