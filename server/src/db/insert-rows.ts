import { getTableColumns, getTableName, sql } from 'drizzle-orm';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';
import { prepared, type Db } from './database';

/**
 * Inserts any number of whole rows through one prepared statement, and answers with the ids that
 * were new. Building an INSERT for each call costs more than PostgreSQL takes to run it.
 */
export function rowInserter<Table extends PgTable & { id: PgColumn }>(table: Table) {
  const shape = Object.entries(getTableColumns(table))
    .map(([key, column]) => `"${key}" ${column.getSQLType()}`)
    .join(', ');
  const statement = prepared(`insert_${getTableName(table)}`, (db) =>
    db
      .insert(table)
      .select(
        sql`select * from json_to_recordset(${sql.placeholder('rows')}) as (${sql.raw(shape)})`,
      )
      .onConflictDoNothing()
      .returning({ id: sql<string>`${table.id}` }),
  );
  return async (db: Db, rows: readonly Table['$inferSelect'][]): Promise<Set<string>> => {
    const inserted = await statement(db).execute({ rows: JSON.stringify(rows) });
    return new Set(inserted.map(({ id }) => id));
  };
}
