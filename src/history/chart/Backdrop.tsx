import { useTranslation } from 'react-i18next';
import { G, Line, Rect } from 'react-native-svg';
import { useToday } from '@/api/clock';
import { useFormat } from '@/i18n/format';
import { useColors } from '@/ui';
import { AxisLabel } from './AxisLabel';
import { HEIGHT, type Layout } from './layout';

/** The target bands and both axes. */
export function Backdrop({ layout }: { layout: Layout }) {
  const { t } = useTranslation();
  const format = useFormat();
  const colors = useColors();
  const today = useToday();
  const { plot, bands, ticks, days, dayWidth, namesWeekdays } = layout;
  const hairline = { stroke: colors.muted, opacity: 0.16 };
  const midnights = namesWeekdays ? days.slice(1).map(({ x }) => x - dayWidth / 2) : [];
  const nameOf = namesWeekdays ? format.weekday : format.date;

  /** The outermost dates are wider than their days, and must stay on the chart. */
  function placeOf(x: number, index: number) {
    if (!namesWeekdays && index === 0) return { x: plot.left, textAnchor: 'start' } as const;
    if (!namesWeekdays && index === days.length - 1)
      return { x: plot.right, textAnchor: 'end' } as const;
    return { x, textAnchor: 'middle' } as const;
  }

  return (
    <G>
      {bands.map(({ top, bottom }, half) => (
        <Rect
          key={half}
          x={plot.left}
          y={top}
          width={plot.right - plot.left}
          height={bottom - top}
          fill={colors.goodWash}
          opacity={half === 0 ? 1 : 0.55}
        />
      ))}
      {ticks.map(({ value, y }) => (
        <G key={value}>
          <Line x1={plot.left} x2={plot.right} y1={y} y2={y} {...hairline} />
          <AxisLabel x={0} y={y + 4}>
            {format.number(value)}
          </AxisLabel>
        </G>
      ))}
      {midnights.map((x) => (
        <Line key={x} x1={x} x2={x} y1={plot.top} y2={plot.bottom} {...hairline} />
      ))}
      {days.map(({ day, x }, index) => (
        <AxisLabel key={day} y={HEIGHT - 7} {...placeOf(x, index)}>
          {day === today ? t('format.today') : nameOf(day)}
        </AxisLabel>
      ))}
    </G>
  );
}
