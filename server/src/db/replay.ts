import { isDeepStrictEqual } from 'node:util';
import { eq, type Column } from 'drizzle-orm';
import type { PgTable } from 'drizzle-orm/pg-core';
import { Refused } from '../http/refusal';
import type { Db } from './database';

/** A form can be edited after a lost response. Its retry must not pass for a successful save. */
export function requireSameValues(storedRow: Record<string, unknown>, sentValues: object): void {
  for (const [key, value] of Object.entries(sentValues)) {
    const isChanged = value !== undefined && !isDeepStrictEqual(value, storedRow[key]);
    if (isChanged) throw new Refused('already_saved');
  }
}

/** Whether a client's id has already made a row. Refuses another patient's id, and other values. */
export async function isReplay<Table extends PgTable & { id: Column }>(
  db: Db,
  table: Table,
  sentValues: Partial<Table['$inferSelect']> & { id: string; patientId: string },
): Promise<boolean> {
  const [storedRow] = await db.select().from<PgTable>(table).where(eq(table.id, sentValues.id));
  if (!storedRow) return false;
  if (storedRow.patientId !== sentValues.patientId) throw new Refused('id_in_use');
  requireSameValues(storedRow, sentValues);
  return true;
}
