import type { Point } from '@dilasa/core/history';
import { toMeasurement, typesOf, type Vital } from '@dilasa/core/readings';
import { before, DAY, elapsed } from '@dilasa/core/time';
import { and, desc, eq, gte, lt, sql, type SQL } from 'drizzle-orm';
import type { Db } from '../db/database';
import { keptReadingsOf, readings, type ReadingRow } from '../readings/tables';
import type { Series, Span } from './series';
import { MAX_SLICES, selectExtremeIds } from './slices';

/** With more measurements than this, a chart shows each slice's trough and peak. */
const MAX_UNTHINNED_POINTS = 2 * MAX_SLICES;

const RECENT = 3 * DAY;

const pointColumns = {
  id: readings.id,
  measurementId: readings.measurementId,
  type: readings.type,
  value: readings.value,
  source: readings.source,
  takenAt: readings.takenAt,
  receivedAt: readings.receivedAt,
  outOfRange: readings.outOfRange,
  finding: readings.finding,
};
type PointRow = Pick<ReadingRow, keyof typeof pointColumns>;

/** Oldest first. A row may be given twice. */
export function toPoints(rows: PointRow[]): Point[] {
  const byMeasurement = (some: PointRow[]) => new Map(some.map((row) => [row.measurementId, row]));
  const firstHalves = byMeasurement(rows.filter(({ type }) => type !== 'diastolic'));
  const diastolics = byMeasurement(rows.filter(({ type }) => type === 'diastolic'));
  return [...firstHalves.values()]
    .sort((a, b) => elapsed(b.takenAt, a.takenAt) || elapsed(b.receivedAt, a.receivedAt))
    .map((first) => {
      const second = diastolics.get(first.measurementId);
      const flagged = second
        ? [first, second].filter(({ outOfRange }) => outOfRange)
        : [first].filter(({ finding }) => finding);
      return {
        receivedAt: first.receivedAt,
        flagged: flagged.map(({ type }) => type),
        ...toMeasurement(second ? [first, second] : [first], first.finding),
      };
    });
}

const isInSpan = ({ patientId, from, to }: Span, vital: Vital) =>
  and(
    keptReadingsOf(patientId, typesOf(vital)),
    gte(readings.takenAt, from),
    lt(readings.takenAt, to),
  );

export async function needsThinning(db: Db, span: Span, vital: Vital): Promise<boolean> {
  const excessRows = await db
    .select({ takenAt: readings.takenAt })
    .from(readings)
    .where(isInSpan(span, vital))
    .offset(MAX_UNTHINNED_POINTS * typesOf(vital).length)
    .limit(1);
  return excessRows.length > 0;
}

const newestFirst = (db: Db, span: Span, vital: Vital, which?: SQL) =>
  db
    .select(pointColumns)
    .from(readings)
    .where(and(isInSpan(span, vital), which))
    .orderBy(desc(readings.takenAt), desc(readings.receivedAt), readings.measurementId);

export const everyPoint = (db: Db, span: Span, vital: Vital) =>
  newestFirst(db, span, vital).then(toPoints);

/** Both halves of each blood pressure that one of `halves` belongs to. */
function selectBothHalves(db: Db, patientId: string, halves: PointRow[]) {
  const matchesAnyHalf = (key: 'takenAt' | 'measurementId') =>
    sql`${readings[key]} = any(${sql.param(halves.map((half) => half[key]))})`;
  return db
    .select(pointColumns)
    .from(readings)
    .where(
      and(
        keptReadingsOf(patientId, typesOf('blood_pressure')),
        matchesAnyHalf('takenAt'),
        matchesAnyHalf('measurementId'),
      ),
    );
}

async function loadExtremes(db: Db, span: Span, vital: Vital, series: Series) {
  const extremes = await db
    .select(pointColumns)
    .from(readings)
    .where(sql`${readings.id} = any(array${selectExtremeIds(db, series, span)})`)
    .orderBy(readings.takenAt);
  return vital === 'blood_pressure' ? selectBothHalves(db, span.patientId, extremes) : extremes;
}

/** The extremes, with the latest measurement and those lately typed, which may need correcting. */
export async function thinnedPoints(db: Db, span: Span, vital: Vital, seriesList: Series[]) {
  const typeCount = typesOf(vital).length;
  const lately = { ...span, from: before(span.to, RECENT) };

  const rows = await Promise.all([
    ...seriesList.map((series) => loadExtremes(db, span, vital, series)),
    newestFirst(db, span, vital).limit(typeCount),
    newestFirst(db, lately, vital, eq(readings.source, 'manual')).limit(MAX_SLICES * typeCount),
  ]);
  return toPoints(rows.flat());
}
