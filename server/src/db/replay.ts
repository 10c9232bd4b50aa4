import { eq, type Column } from 'drizzle-orm';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';
import { Refused } from '../http/refusal';
import type { Db } from './database';

/** Whether a client's id has already made a row for this patient. Anyone else's id is refused. */
export async function isReplay(
  db: Db,
  table: PgTable & { id: Column; patientId: PgColumn },
  { id, patientId }: { id: string; patientId: string },
): Promise<boolean> {
  const [earlier] = await db.select({ owner: table.patientId }).from(table).where(eq(table.id, id));
  if (earlier && earlier.owner !== patientId) throw new Refused('id_in_use');
  return earlier !== undefined;
}
