import { count, getTableColumns, getTableName, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { PgTable } from 'drizzle-orm/pg-core';
import { prepared, type Db } from './database';

/**
 * A statement that takes any number of rows as one JSON array, and so is prepared only once.
 * Building an INSERT for each call costs more than PostgreSQL takes to run it.
 */
export interface BulkWrite<Row> {
  name: string;
  /** The statement as the body of a data-modifying CTE. It writes nothing if `jsonRows` is null. */
  buildSql(db: Db, jsonRows: SQLWrapper): SQL;
  execute(db: Db, rows: readonly Row[]): Promise<void>;
}

export function defineBulkWrite<Row>(
  name: string,
  buildSql: BulkWrite<Row>['buildSql'],
): BulkWrite<Row> {
  const statement = prepared(name, (db) => {
    const written = db.$with(name, {}).as(buildSql(db, sql.placeholder('rows')));
    return db
      .with(written)
      .select({ rowCount: count() })
      .from(sql`${written}`);
  });
  return {
    name,
    buildSql,
    async execute(db, rows) {
      await statement(db).execute({ rows: JSON.stringify(rows) });
    },
  };
}

/** Inserts whole rows: column defaults do not apply. */
export function defineBulkInsert<Table extends PgTable>(table: Table) {
  const columnTypes = Object.entries(getTableColumns(table))
    .map(([key, column]) => `"${key}" ${column.getSQLType()}`)
    .join(', ');
  return defineBulkWrite<Table['$inferSelect']>(`new_${getTableName(table)}`, (db, jsonRows) =>
    db
      .insert(table)
      .select(sql`select * from json_to_recordset(${jsonRows}) as (${sql.raw(columnTypes)})`)
      .returning({ inserted: sql`true` })
      .getSQL(),
  );
}
