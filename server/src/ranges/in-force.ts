import { DEFAULT_RANGES, type Ranges } from '@dilasa/core/readings';
import { eq, sql } from 'drizzle-orm';
import { prepared, type Db } from '../db/database';
import { vitalRanges } from './tables';

const ownRanges = prepared('own_ranges', (db) =>
  db
    .select()
    .from(vitalRanges)
    .where(eq(vitalRanges.patientId, sql.placeholder('patientId'))),
);

export async function rangesInForce(db: Db, patientId: string): Promise<Ranges> {
  const ranges = { ...DEFAULT_RANGES };
  for (const { type, min, max } of await ownRanges(db).execute({ patientId })) {
    ranges[type] = { min, max };
  }
  return ranges;
}
