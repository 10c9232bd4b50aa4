import {
  intoMeasurements,
  isInFuture,
  judgeMeasurement,
  judgeReading,
  type NewReading,
} from '@dilasa/core/readings';
import { announceChange, circleOf, type Circle } from '../access/circle';
import { alertOnReadings, isStreamed } from '../alerts/off-range';
import { defineBulkInsert } from '../db/bulk-write';
import { onViolating } from '../db/rows';
import { invalid, Refused } from '../http/refusal';
import { isErraticRate, watchHeartRate } from '../incidents/erratic-rate';
import { runOptimistically } from '../optimistic-work';
import type { Services } from '../services';
import { transact, type Work } from '../work';
import { toReading } from './list';
import { findReplay, NO_REPLAY, type StoredReadings } from './replay';
import { isLateStepTotal, reopenStepDays } from './step-days';
import { FROM_OWN_DEVICE, readings, UNIQUE_READING_ID, type ReadingRow } from './tables';
import { reviewWeights } from './weight-gain';

const insertReadings = defineBulkInsert(readings);

function judgeReadings(sent: NewReading[], { patientId, ranges }: Circle, now: string) {
  const futureIndex = sent.findIndex(({ takenAt }) => isInFuture(takenAt, now));
  if (futureIndex >= 0) throw invalid(`readings.${futureIndex}.takenAt`, 'in_future');

  return intoMeasurements(sent).flatMap((halves) => {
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
  });
}

/** Whether a rule in `storeReadings` queries or updates stored rows for this one. */
const dependsOnStoredRows = (row: ReadingRow) =>
  row.type === 'weight' ||
  (row.finding !== null && isStreamed(row)) ||
  isLateStepTotal(row, row.receivedAt) ||
  isErraticRate(row);

/** Inserts the rows that are not in `replay`, and applies the care rules to them. */
async function storeReadings(
  work: Work,
  circle: Circle,
  rows: ReadingRow[],
  replay: StoredReadings,
) {
  const replayedIds = new Set(replay.rows.map(({ id }) => id));
  const newRows = rows.filter(({ id }) => !replayedIds.has(id));
  if (newRows.length === 0) return replay;

  await work
    .write(insertReadings, newRows)
    .catch(onViolating(UNIQUE_READING_ID, () => new Refused('id_in_use')))
    .catch(onViolating(FROM_OWN_DEVICE, () => invalid('deviceId', 'invalid')));
  const { judged } = await reviewWeights(work.db, newRows, circle.ranges);
  const newAlerts = await alertOnReadings(work, circle, judged, circle.ranges);
  await reopenStepDays(work, circle, newRows);
  await watchHeartRate(work, circle, newRows);
  announceChange(work, circle, 'readings');
  return { rows: [...judged, ...replay.rows], alerts: [...newAlerts, ...replay.alerts] };
}

function buildResponse(sent: NewReading[], { rows, alerts }: StoredReadings) {
  const storedById = new Map(rows.map((row) => [row.id, toReading(row)]));
  return {
    items: sent.flatMap(({ id }) => storedById.get(id) ?? []),
    notifiedIds: [...new Set(alerts.flatMap((alert) => alert.notifiedIds))],
  };
}

/** Judges and stores readings, and acts on those that are new. A replayed id changes nothing. */
export async function saveReadings(work: Work, circle: Circle, sent: NewReading[]) {
  const rows = judgeReadings(sent, circle, work.now);
  const replay = await findReplay(work.db, circle.patientId, rows);
  return buildResponse(sent, await storeReadings(work, circle, rows, replay));
}

/** Has the result of `saveReadings` in a transaction, but most requests take one statement. */
export async function receiveReadings(services: Services, circle: Circle, sent: NewReading[]) {
  const stored = await runOptimistically(services, circle, (work) => {
    const rows = judgeReadings(sent, circle, work.now);
    if (rows.some(dependsOnStoredRows)) return undefined;
    return storeReadings(work, circle, rows, NO_REPLAY);
  });
  if (stored) return buildResponse(sent, stored);
  return transact(services, async (work) =>
    saveReadings(work, await circleOf(work, circle.patientId), sent),
  );
}
