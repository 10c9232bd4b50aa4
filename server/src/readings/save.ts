import {
  intoMeasurements,
  isInFuture,
  judgeMeasurement,
  judgeReading,
  type Halves,
  type NewReading,
  type Ranges,
} from '@dilasa/core/readings';
import { and, eq, inArray } from 'drizzle-orm';
import { announceChange, type Circle } from '../access/circle';
import { alertOnReadings } from '../alerts/off-range';
import { alerts } from '../alerts/tables';
import { rowInserter } from '../db/insert-rows';
import { onViolating } from '../db/rows';
import { invalid, Refused } from '../http/refusal';
import { watchHeartRate } from '../incidents/erratic-rate';
import type { Work } from '../work';
import { toReading } from './list';
import { reopenStepDays } from './step-days';
import { FROM_OWN_DEVICE, readings, type ReadingRow } from './tables';
import { reviewWeights } from './weight-gain';

const insertReadings = rowInserter(readings);

function judgedRows({ now }: Work, patientId: string, halves: Halves<NewReading>, ranges: Ranges) {
  const finding = judgeMeasurement(halves, ranges);
  return halves.map((half): ReadingRow => ({
    id: half.id,
    type: half.type,
    value: half.value,
    source: half.source,
    takenAt: half.takenAt,
    patientId,
    measurementId: halves[0].id,
    deviceId: half.deviceId ?? null,
    ecgStripRef: null,
    receivedAt: now,
    outOfRange: judgeReading(half, ranges) !== null,
    finding,
    deletedAt: null,
  }));
}

/** What is stored for readings that were sent before, with the alerts that they made. */
async function recall(
  { db }: Work,
  patientId: string,
  replayed: ReadingRow[],
  fresh: ReadingRow[],
) {
  if (replayed.length === 0) return { rows: [], alerts: [] };
  const ids = replayed.map(({ id }) => id);
  const rows = await db
    .select()
    .from(readings)
    .where(and(eq(readings.patientId, patientId), inArray(readings.id, ids)));

  const measurementIds = new Set(replayed.map(({ measurementId }) => measurementId));
  const leavesLoneHalf = fresh.some(({ measurementId }) => measurementIds.has(measurementId));
  if (rows.length < ids.length || leavesLoneHalf) throw new Refused('id_in_use');

  const madeByThem = and(eq(alerts.patientId, patientId), inArray(alerts.readingId, ids));
  return { rows, alerts: await db.select().from(alerts).where(madeByThem) };
}

/** Judges and stores readings, and acts on those that are new. A replayed id changes nothing. */
export async function saveReadings(work: Work, circle: Circle, sent: NewReading[]) {
  const { patientId, ranges } = circle;
  const tooEarly = sent.findIndex(({ takenAt }) => isInFuture(takenAt, work.now));
  if (tooEarly >= 0) throw invalid(`readings.${tooEarly}.takenAt`, 'in_future');

  const rows = intoMeasurements(sent).flatMap((halves) =>
    judgedRows(work, patientId, halves, ranges),
  );
  const freshIds = await insertReadings(work.db, rows).catch(
    onViolating(FROM_OWN_DEVICE, () => invalid('deviceId', 'invalid')),
  );
  const fresh = rows.filter(({ id }) => freshIds.has(id));
  const replayed = rows.filter(({ id }) => !freshIds.has(id));
  const earlier = await recall(work, patientId, replayed, fresh);

  const { judged } = await reviewWeights(work.db, fresh, ranges);
  const newAlerts = await alertOnReadings(work, circle, judged, ranges);
  await reopenStepDays(work, circle, fresh);
  await watchHeartRate(work, circle, fresh);
  if (fresh.length > 0) announceChange(work, circle, 'readings');

  const stored = new Map([...judged, ...earlier.rows].map((row) => [row.id, toReading(row)]));
  const notifiedIds = [...newAlerts, ...earlier.alerts].flatMap((alert) => alert.notifiedIds);
  return {
    items: sent.flatMap(({ id }) => stored.get(id) ?? []),
    notifiedIds: [...new Set(notifiedIds)],
  };
}
