import type { Point } from '@dilasa/core/history';
import { severities, sideOf, typesOf, type Ranges, type Severity } from '@dilasa/core/readings';
import { Circle, G, Path } from 'react-native-svg';
import { useColors } from '@/ui';
import type { Layout, Mark } from './layout';
import { dot, line, triangle } from './shapes';

export interface MarksProps {
  layout: Layout;
  target: Ranges;
  selected: Point;
}

const SIZES = {
  roomy: { line: 2, dot: 2.8, flag: 6.5 },
  crowded: { line: 1.2, dot: 1.4, flag: 5 },
};
const CROWDED_UNDER = 5;

const isFlagged = ({ point, type }: Mark) => point.flagged.includes(type);

/** A line for each half. A value that was out of range is a triangle that points its way. */
export function Lines({ layout: { marks, plot }, target, selected }: MarksProps) {
  const colors = useColors();
  const types = typesOf(selected.vital);
  const roomEach = ((plot.right - plot.left) * types.length) / marks.length;
  const size = SIZES[roomEach < CROWDED_UNDER ? 'crowded' : 'roomy'];

  function flag(mark: Mark, severity: Severity) {
    const { finding } = mark.point;
    if (finding?.severity !== severity || !isFlagged(mark)) return '';
    // One half of a blood pressure can be high while the other is low.
    const range = mark.point.flagged.length > 1 ? target[mark.type] : undefined;
    return triangle(mark, (range && sideOf(range, mark.value)) ?? finding.direction, size.flag);
  }

  return (
    <G>
      {types.map((type) => {
        const series = marks.filter((mark) => mark.type === type);
        const color = type === 'diastolic' ? colors.muted : colors.accent;
        return (
          <G key={type}>
            <Path
              d={line(series)}
              fill="none"
              stroke={color}
              strokeWidth={size.line}
              strokeLinejoin="round"
            />
            <Path d={series.map((mark) => dot(mark, size.dot)).join('')} fill={color} />
          </G>
        );
      })}
      {severities.map((severity) => (
        <Path
          key={severity}
          d={marks.map((mark) => flag(mark, severity)).join('')}
          fill={colors[severity]}
          stroke={colors.card}
          strokeLinejoin="round"
        />
      ))}
      {marks
        .filter(({ point }) => point === selected)
        .map(({ type, x, y }) => (
          <Circle
            key={type}
            cx={x}
            cy={y}
            r={9}
            fill="none"
            stroke={colors.ink}
            strokeWidth={1.5}
          />
        ))}
    </G>
  );
}
