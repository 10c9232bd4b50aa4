import type { Point, VitalHistory } from '@dilasa/core/history';
import {
  halvesOf,
  typesOf,
  VALID_VALUES,
  type Range,
  type ReadingType,
} from '@dilasa/core/readings';
import { DAY, eachDay, elapsed, momentOn } from '@dilasa/core/time';

export const HEIGHT = 236;
const MARGIN = { top: 14, right: 10, bottom: 32 };
/** The least distance between the labels of two values, and of two days. */
const LABEL_GAP = { value: 18, weekday: 34, date: 110 };
/** The least range of values shown, so that a steady weight does not look like a wild one. */
const LEAST_SPAN = 4;

/** One number of a point, in its place. */
export interface Mark {
  point: Point;
  type: ReadingType;
  value: number;
  x: number;
  y: number;
}

const extent = (values: number[]): Range => ({
  min: Math.min(...values),
  max: Math.max(...values),
});

function widened({ min, max }: Range): Range {
  const slack = Math.max(0, LEAST_SPAN - (max - min)) / 2;
  return { min: Math.max(0, Math.floor(min - slack)), max: Math.ceil(max + slack) };
}

/** Where two labels would collide, the earlier stays. */
function spacedOut<Label extends { y: number }>(labels: Label[]) {
  const kept: Label[] = [];
  for (const label of labels) {
    if (kept.every(({ y }) => Math.abs(y - label.y) >= LABEL_GAP.value)) kept.push(label);
  }
  return kept;
}

function evenlyPicked<Item>(items: Item[], count: number) {
  const stride = (items.length - 1) / (count - 1);
  const places = Array.from({ length: count }, (_, index) => Math.round(index * stride));
  return items.filter((_, place) => places.includes(place));
}

/** Where everything stands on a chart of this width. It needs at least one point. */
export function layOut({ vital, firstDay, lastDay, target, points }: VitalHistory, width: number) {
  const isDaily = vital === 'steps';
  const plot = {
    left: isDaily ? 54 : 36,
    right: width - MARGIN.right,
    top: MARGIN.top,
    bottom: HEIGHT - MARGIN.bottom,
  };

  const start = momentOn(firstDay);
  const period = eachDay(firstDay, lastDay);
  const dayWidth = (plot.right - plot.left) / period.length;
  const middleOf = (day: number) => plot.left + (day + 0.5) * dayWidth;
  function xOf({ takenAt }: Point) {
    const days = elapsed(start, takenAt) / DAY;
    return isDaily ? middleOf(Math.floor(days)) : plot.left + days * dayWidth;
  }

  const ranges = typesOf(vital).flatMap((type) => target[type] ?? []);
  // A steps target with no ceiling would flatten every bar.
  const edges = ranges.flatMap(({ min, max }) =>
    max === VALID_VALUES.steps.max ? [min] : [max, min],
  );
  const values = points.flatMap(halvesOf).map(({ value }) => value);
  const shown = widened(extent([...values, ...edges, ...(isDaily ? [0] : [])]));
  const scale = (plot.bottom - plot.top) / (shown.max - shown.min);
  const yOf = (value: number) => plot.bottom - (Math.min(value, shown.max) - shown.min) * scale;
  const hasInnerEdge = edges.some((edge) => edge > shown.min && edge < shown.max);
  const middle = hasInnerEdge ? [] : [Math.round((shown.min + shown.max) / 2)];

  const days = period.map((day, index) => ({ day, x: middleOf(index) }));
  const namesWeekdays = dayWidth >= LABEL_GAP.weekday && days.length <= 7;
  const dateCount = Math.max(3, Math.floor((plot.right - plot.left) / LABEL_GAP.date));

  return {
    plot,
    dayWidth,
    marks: points.flatMap((point) =>
      halvesOf(point).map((half): Mark => ({ ...half, point, x: xOf(point), y: yOf(half.value) })),
    ),
    bands: ranges.map(({ min, max }) => ({ top: yOf(max), bottom: yOf(min) })),
    ticks: spacedOut(
      [...edges, shown.max, shown.min, ...middle].map((value) => ({ value, y: yOf(value) })),
    ),
    days: namesWeekdays ? days : evenlyPicked(days, dateCount),
    namesWeekdays,
  };
}

export type Layout = ReturnType<typeof layOut>;

/** The point that a tap was meant for. A bar takes a tap at any height. */
export function nearestPoint({ marks }: Layout, x: number, y: number): Point {
  const distance = (mark: Mark) => Math.hypot(mark.x - x, mark.type === 'steps' ? 0 : mark.y - y);
  return marks.reduce((a, b) => (distance(b) <= distance(a) ? b : a)).point;
}
