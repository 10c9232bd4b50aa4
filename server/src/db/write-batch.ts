import { sql, type SQL } from 'drizzle-orm';
import type { BulkWrite } from './bulk-write';
import { prepared, type Db } from './database';

/** The rows to write, by the statement that writes them. */
export type WriteBatch = Map<BulkWrite<unknown>, unknown[]>;

/** `with guard as (…), new_readings as (insert …), … select … from guard` */
function prepareBatch(name: string, guardQuery: SQL, writes: BulkWrite<unknown>[]) {
  return prepared(name, (db) => {
    const guard = db.$with('guard', {}).as(guardQuery);
    const ctes = writes.map((write) => {
      const guardedRows = sql`(select ${sql.placeholder(write.name)}::json from ${guard})`;
      return db.$with(write.name, {}).as(write.buildSql(db, guardedRows));
    });
    return db
      .with(guard, ...ctes)
      .select({ isWritten: sql`true` })
      .from(sql`${guard}`);
  });
}

/**
 * Returns a function that commits a batch as one statement, provided that `guardQuery` selects a
 * row. That function takes the guard's placeholder values, and returns whether it wrote.
 */
export function createBatchWriter(namePrefix: string, guardQuery: SQL) {
  const statements = new Map<string, ReturnType<typeof prepareBatch>>();

  return async (db: Db, batch: WriteBatch, guardValues: Record<string, unknown>) => {
    const writes = [...batch.keys()];
    const key = writes.map(({ name }) => name).join();
    const statement =
      statements.get(key) ?? prepareBatch(`${namePrefix}_${statements.size}`, guardQuery, writes);
    statements.set(key, statement);

    const values = { ...guardValues };
    for (const [write, rows] of batch) values[write.name] = JSON.stringify(rows);
    return (await statement(db).execute(values)).length > 0;
  };
}
