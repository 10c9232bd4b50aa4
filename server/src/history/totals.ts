import { takesDecimals } from '@dilasa/core/readings';
import { sql, type SQLWrapper } from 'drizzle-orm';
import type { Db } from '../db/database';
import { only } from '../db/rows';
import { isInInterval, type Series, type Span } from './series';

const sumOrZero = (column: SQLWrapper) => sql`coalesce(sum(${column}), 0)`.mapWith(Number);

/** `mean` is NaN when `count` is 0. */
export async function loadTotals(db: Db, series: Series, { from, to }: Span) {
  const { count, outOfRangeCount, valueSum } = await db
    .select({
      count: sumOrZero(series.readingCount),
      outOfRangeCount: sumOrZero(series.outOfRangeCount),
      valueSum: sumOrZero(series.valueSum),
    })
    .from(series.table)
    .where(isInInterval(series, from, to))
    .then(only);
  const mean = Number((valueSum / count).toFixed(takesDecimals(series.type) ? 1 : 0));
  return { count, inRange: count - outOfRangeCount, mean };
}
