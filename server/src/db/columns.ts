import { sql, type Column } from 'drizzle-orm';
import { customType, uuid } from 'drizzle-orm/pg-core';

/** A moment that reads as an ISO instant, so that a row is already in the API's form. */
export const instant = customType<{ data: string; driverData: string }>({
  dataType: () => 'timestamp (3) with time zone',
  fromDriver: (text) => new Date(text).toISOString(),
});

export const randomId = () => uuid().primaryKey().defaultRandom();

/**
 * Matches the UUIDs in the `ids` placeholder. The subquery hides their count from the planner,
 * which would otherwise replan the prepared statement for each call.
 */
export const isInIds = (column: Column) =>
  sql`${column} = any((select ${sql.placeholder('ids')}::uuid[])::uuid[])`;
