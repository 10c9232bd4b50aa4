import { and, eq, inArray, sql } from 'drizzle-orm';
import { alerts, type AlertRow } from '../alerts/tables';
import { isInIds } from '../db/columns';
import { prepared, type Db } from '../db/database';
import { Refused } from '../http/refusal';
import { readings, type ReadingRow } from './tables';

/** Readings, with the alerts that they caused. */
export interface StoredReadings {
  rows: ReadingRow[];
  alerts: AlertRow[];
}

export const NO_REPLAY: StoredReadings = { rows: [], alerts: [] };

const readingsByIds = prepared('readings_by_ids', (db) =>
  db
    .select()
    .from(readings)
    .where(and(isInIds(readings.id), eq(readings.patientId, sql.placeholder('patientId')))),
);

/** What an earlier request stored for any of `sent`. Refuses a measurement that is half new. */
export async function findReplay(
  db: Db,
  patientId: string,
  sent: ReadingRow[],
): Promise<StoredReadings> {
  const rows = await readingsByIds(db).execute({ patientId, ids: sent.map(({ id }) => id) });
  if (rows.length === 0) return NO_REPLAY;

  const storedIds = new Set(rows.map(({ id }) => id));
  // `measurementId` is the id of the measurement's first half.
  const isHalfNew = (row: ReadingRow) => storedIds.has(row.id) !== storedIds.has(row.measurementId);
  if (sent.some(isHalfNew)) throw new Refused('id_in_use');

  const isCaused = and(eq(alerts.patientId, patientId), inArray(alerts.readingId, [...storedIds]));
  return { rows, alerts: await db.select().from(alerts).where(isCaused) };
}
