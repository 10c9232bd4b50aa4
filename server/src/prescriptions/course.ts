import type { Day } from '@dilasa/core/time';
import { sql, type Column } from 'drizzle-orm';
import { date } from 'drizzle-orm/pg-core';

export const courseColumns = () => ({
  startsOn: date().notNull(),
  endsOn: date(),
  stoppedOn: date(),
});

/** Core's `hasEnded`, as a condition. */
export const endedBy = ({ endsOn, stoppedOn }: Record<'endsOn' | 'stoppedOn', Column>, day: Day) =>
  sql`((${endsOn} < ${day} or ${stoppedOn} <= ${day}) is true)`;
