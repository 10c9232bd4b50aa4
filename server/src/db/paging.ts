import { idSchema, instantInput, type Page } from '@dilasa/core/api';
import { asc, desc, lt, sql, type Column } from 'drizzle-orm';
import { z } from 'zod';
import { invalid } from '../http/refusal';

function readCursor<S extends z.ZodType>(schema: S, cursor: unknown): z.output<S> {
  const result = schema.safeParse(cursor);
  if (!result.success) throw invalid('cursor', 'invalid');
  return result.data;
}

// A query fetches one row more than a page holds, to learn whether another page follows.
function toPage<Row>(rows: Row[], size: number, cursorAfter: (last: Row) => string): Page<Row> {
  const last = rows.length > size ? rows[size - 1] : undefined;
  return { items: rows.slice(0, size), nextCursor: last ? cursorAfter(last) : null };
}

const offsetCursor = z.coerce.number().int().min(0).max(1_000_000).default(0);

/** Pages a list that is ranked afresh on each call. */
export function pageByRank(size: number, cursor: string | undefined) {
  const offset = readCursor(offsetCursor, cursor);
  return {
    offset,
    limit: size + 1,
    of: <Row>(rows: Row[]) => toPage(rows, size, () => String(offset + size)),
  };
}

const positionCursor = z.coerce.number().pipe(z.int32()).optional();

/** Pages numbered rows from the highest down. Rows that arrive meanwhile shift nothing. */
export function pageByPosition(position: Column, size: number, cursor: string | undefined) {
  const below = readCursor(positionCursor, cursor);
  return {
    where: below === undefined ? undefined : lt(position, below),
    order: desc(position),
    limit: size + 1,
    of: <Row extends { position: number }>(rows: Row[]) =>
      toPage(rows, size, (last) => String(last.position)),
  };
}

const timeCursor = z.tuple([instantInput, idSchema]).optional();

interface TimeOrder<Time extends string> {
  table: Record<NoInfer<Time> | 'id', Column>;
  time: Time;
  first: 'oldest' | 'newest';
  size: number;
}

/** Pages a list in time order. Rows that arrive meanwhile shift nothing. */
export function pageByTime<Time extends string>(
  { table, time, first, size }: TimeOrder<Time>,
  cursor: string | undefined,
) {
  const from = readCursor(timeCursor, cursor?.split('_'));
  const [direction, beyond] = first === 'oldest' ? [asc, sql`>`] : [desc, sql`<`];
  return {
    where: from && sql`(${table[time]}, ${table.id}) ${beyond} (${from[0]}, ${from[1]})`,
    order: [direction(table[time]), direction(table.id)],
    limit: size + 1,
    of: <Row extends Record<Time | 'id', string>>(rows: Row[]) =>
      toPage(rows, size, (last) => `${last[time]}_${last.id}`),
  };
}
