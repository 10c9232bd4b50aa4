import { UNITS, vitalOf, type Reading, type ReadingType } from '@dilasa/core/readings';
import { before, DAY } from '@dilasa/core/time';
import { and, eq, gte } from 'drizzle-orm';
import { pageByTime } from '../db/paging';
import type { Work } from '../work';
import { isKeptReading, readings, type ReadingRow } from './tables';

// The spread comes last because Node 20 is slow to add a property after one.
export const toReading = (row: ReadingRow): Reading => ({ unit: UNITS[vitalOf(row.type)], ...row });

export async function listReadings(
  { db, now }: Work,
  patientId: string,
  { type, days, cursor }: { type?: ReadingType; days: number; cursor?: string },
) {
  const page = pageByTime(
    { table: readings, time: 'takenAt', first: 'oldest', size: 1000 },
    cursor,
  );
  const rows = await db
    .select()
    .from(readings)
    .where(
      and(
        eq(readings.patientId, patientId),
        type && eq(readings.type, type),
        gte(readings.takenAt, before(now, days * DAY)),
        isKeptReading,
        page.where,
      ),
    )
    .orderBy(...page.order)
    .limit(page.limit);
  return page.of(rows.map(toReading));
}
