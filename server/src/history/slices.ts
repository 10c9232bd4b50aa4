import type { Range, ReadingType } from '@dilasa/core/readings';
import { after, elapsed } from '@dilasa/core/time';
import { and, count, desc, eq, gte, lt, sql, type SQLWrapper } from 'drizzle-orm';
import type { Db } from '../db/database';
import { keptReadingsOf, readings } from '../readings/tables';
import { getPointColumns } from './point-columns';

/** About one for every two points of a phone's chart. */
export const SLICES = 150;

// PostgreSQL runs this query on one core, so concurrent queries divide the scan of a dense span.
const SLICES_PER_QUERY = SLICES / 2;

export interface Span {
  patientId: string;
  from: string;
  to: string;
}

const { takenAt, value, finding } = readings;

/** Reads the slices between `edges`. All but each trough and peak come from the index alone. */
function selectSlices(
  db: Db,
  patientId: string,
  edges: string[],
  type: ReadingType,
  mustLieIn?: Range,
) {
  const slices = sql`unnest(
    ${sql.param(edges.slice(0, -1))}::timestamptz[], ${sql.param(edges.slice(1))}::timestamptz[]
  ) as slice (starts, ends)`;
  const inSlice = and(
    keptReadingsOf(patientId, [type]),
    gte(takenAt, sql`slice.starts`),
    lt(takenAt, sql`slice.ends`),
  );

  const outside = mustLieIn
    ? sql`count(*) filter (where ${finding} is not null or ${value} not between ${mustLieIn.min} and ${mustLieIn.max})`
    : count(finding);
  const totals = db
    .select({
      count: count().as('count'),
      outside: outside.mapWith(Number).as('outside'),
      sum: sql<number>`sum(${value})`.as('sum'),
      lowest: sql`min(${value})`.as('lowest'),
      highest: sql`max(${value})`.as('highest'),
    })
    .from(readings)
    .where(inSlice)
    .as('totals');

  const readingOf = (extreme: SQLWrapper) =>
    db
      .select(getPointColumns(readings))
      .from(readings)
      .where(and(inSlice, eq(value, extreme)))
      .orderBy(desc(takenAt))
      .limit(1);
  const trough = readingOf(totals.lowest).as('trough');
  const peak = readingOf(totals.highest).as('peak');

  return db
    .select({
      count: totals.count,
      outside: totals.outside,
      sum: totals.sum,
      trough: getPointColumns(trough),
      peak: getPointColumns(peak),
    })
    .from(slices)
    .crossJoinLateral(totals)
    .crossJoinLateral(trough)
    .crossJoinLateral(peak);
}

/** Cuts a span into equal slices, with the totals, trough and peak of each that holds a reading. */
export async function loadSlices(
  db: Db,
  span: Span,
  sliceCount: number,
  type: ReadingType,
  mustLieIn?: Range,
) {
  const length = elapsed(span.from, span.to) / sliceCount;
  const edges = Array.from({ length: sliceCount + 1 }, (_, index) =>
    after(span.from, index * length),
  );
  const queries = [];
  for (let index = 0; index < sliceCount; index += SLICES_PER_QUERY) {
    const queryEdges = edges.slice(index, index + SLICES_PER_QUERY + 1);
    queries.push(selectSlices(db, span.patientId, queryEdges, type, mustLieIn));
  }
  return (await Promise.all(queries)).flat();
}

export type Slice = Awaited<ReturnType<typeof loadSlices>>[number];
