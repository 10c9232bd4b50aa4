import type { ReadingRow } from '../readings/tables';

const POINT_KEYS = [
  'id',
  'measurementId',
  'type',
  'value',
  'source',
  'takenAt',
  'receivedAt',
  'outOfRange',
  'finding',
] as const;
type PointKey = (typeof POINT_KEYS)[number];

export type PointRow = Pick<ReadingRow, PointKey>;

/** The columns that a chart point needs, from `readings` or a subquery on it. */
export const getPointColumns = <Source extends Record<PointKey, unknown>>(source: Source) =>
  Object.fromEntries(POINT_KEYS.map((key) => [key, source[key]])) as Pick<Source, PointKey>;
