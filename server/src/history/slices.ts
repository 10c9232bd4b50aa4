import { elapsed, HOUR } from '@dilasa/core/time';
import { and, desc, eq, max, min, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import type { Db } from '../db/database';
import { isInInterval, type Series, type Span } from './series';

/** About one for every two points of a phone's chart. */
export const MAX_SLICES = 150;

/** Divides `span` into slices of whole hours, and selects the ids of each one's trough and peak. */
export function selectExtremeIds(db: Db, series: Series, { from, to }: Span) {
  const hourCount = elapsed(from, to) / HOUR;
  const hoursPerSlice = Math.ceil(hourCount / MAX_SLICES);
  // The planner counts a series of integers, but assumes 1,000 rows for one of timestamps.
  const slices = sql`generate_series(0, ${hourCount - 1}, ${hoursPerSlice}) as first_hour`;
  const toInstant = (hour: SQL) => sql`${from}::timestamptz + ${hour} * interval '1 hour'`;
  const isInSlice = isInInterval(
    series,
    toInstant(sql`first_hour`),
    toInstant(sql`least(first_hour + ${hoursPerSlice}, ${hourCount})`),
  );

  const extremes = db
    .select({
      lowest: min(series.minValue).as('lowest'),
      highest: max(series.maxValue).as('highest'),
    })
    .from(series.table)
    .where(isInSlice)
    .as('extremes');

  const selectLastId = (idColumn: PgColumn, valueColumn: PgColumn, value: SQLWrapper) =>
    db
      .select({ id: idColumn })
      .from(series.table)
      .where(and(isInSlice, eq(valueColumn, value)))
      .orderBy(desc(series.startAt))
      .limit(1);
  const troughId = selectLastId(series.minReadingId, series.minValue, extremes.lowest);
  const peakId = selectLastId(series.maxReadingId, series.maxValue, extremes.highest);

  return db
    .select({ id: sql`unnest(array[${troughId}, ${peakId}])` })
    .from(slices)
    .crossJoinLateral(extremes);
}
