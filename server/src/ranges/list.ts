import { eq, getTableColumns } from 'drizzle-orm';
import type { Db } from '../db/database';
import { users } from '../people/tables';
import { vitalRanges } from './tables';

export const listOwnRanges = async (db: Db, patientId: string) => ({
  items: await db
    .select({ ...getTableColumns(vitalRanges), setByName: users.name })
    .from(vitalRanges)
    .innerJoin(users, eq(users.id, vitalRanges.setBy))
    .where(eq(vitalRanges.patientId, patientId))
    .orderBy(vitalRanges.type),
  nextCursor: null,
});
