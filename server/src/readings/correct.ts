import { isDeepStrictEqual } from 'node:util';
import type { Alert } from '@dilasa/core/alerts';
import {
  intoMeasurements,
  isEditable,
  judgeMeasurement,
  judgeReading,
  problemsOf,
  typesOf,
  vitalOf,
  type Correction,
  type Ranges,
  type Reading,
} from '@dilasa/core/readings';
import { and, eq, inArray } from 'drizzle-orm';
import { announceChange, type Circle } from '../access/circle';
import type { InCircle } from '../access/policy';
import { alertOnReadings } from '../alerts/off-range';
import { resolveAlerts } from '../alerts/settle';
import { alerts } from '../alerts/tables';
import { audit } from '../audit/audit';
import { only } from '../db/rows';
import { invalid, Refused } from '../http/refusal';
import { watchHeartRate } from '../incidents/erratic-rate';
import type { Work } from '../work';
import { toReading } from './list';
import { reopenStepDays } from './step-days';
import { keptReadingsOf, readings, type ReadingRow } from './tables';
import { reviewWeights } from './weight-gain';

const findReading = ({ db }: Work, id: string) =>
  db.select().from(readings).where(eq(readings.id, id)).then(only);

const idsOf = (rows: ReadingRow[]) => rows.map(({ id }) => id);
const valuesOf = (rows: ReadingRow[]) => rows.map(({ type, value }) => ({ type, value }));

/** The whole measurement that a reading is part of, while it may still be changed. */
async function editableHalves({ db, now }: Work, reading: ReadingRow) {
  if (reading.deletedAt || !isEditable(reading, now)) throw new Refused('not_editable');
  const rows = await db
    .select()
    .from(readings)
    .where(
      and(
        keptReadingsOf(reading.patientId, typesOf(vitalOf(reading.type))),
        eq(readings.takenAt, reading.takenAt),
        eq(readings.measurementId, reading.measurementId),
      ),
    );
  return only(intoMeasurements(rows));
}

/** Withdraws the open alerts that rested on the old values, and raises those of the new. */
async function alertAfresh(
  work: Work,
  circle: Circle,
  changed: ReadingRow[],
  ranges: Ranges,
  resolution: NonNullable<Alert['resolution']>,
) {
  const { judged, cleared } = await reviewWeights(work.db, changed, ranges);
  const restsOnThem = inArray(alerts.readingId, idsOf([...changed, ...cleared]));
  await resolveAlerts(work, circle, and(restsOnThem, eq(alerts.status, 'open')), resolution);
  // An acknowledged alert stays for staff to resolve, but must not remind of a withdrawn value.
  await work.db
    .update(alerts)
    .set({ remindAt: null })
    .where(and(eq(alerts.patientId, circle.patientId), restsOnThem));
  await reopenStepDays(work, circle, changed);
  announceChange(work, circle, 'readings');
  const kept = judged.filter(({ deletedAt }) => !deletedAt);
  return alertOnReadings(work, circle, kept, ranges);
}

function corrected(halves: ReadingRow[], correction: Correction): ReadingRow[] {
  const fieldOf = (type: string) => (type === 'diastolic' ? type : 'value');
  const values = Object.fromEntries(halves.map(({ type }) => [type, correction[fieldOf(type)]]));
  const [refused] = Object.entries(problemsOf(values));
  if (refused) throw invalid(fieldOf(refused[0]), refused[1]);
  return halves.map((half) => ({ ...half, value: values[half.type] ?? half.value }));
}

/** The new values are judged as if they had just arrived. Sending them again changes nothing. */
export async function editReading(
  work: Work,
  { actor, circle }: InCircle,
  id: string,
  correction: Correction,
) {
  const reading = await findReading(work, id);
  const { patientId, measurementId, takenAt } = reading;
  const old = await editableHalves(work, reading);
  const halves = corrected(old, correction);
  if (isDeepStrictEqual(old, halves)) return { ...toReading(reading), notifiedIds: [] };

  const { ranges } = circle;
  const finding = judgeMeasurement(halves, ranges);
  const edited: ReadingRow[] = [];
  for (const half of halves) {
    const change = { value: half.value, outOfRange: judgeReading(half, ranges) !== null, finding };
    await work.db.update(readings).set(change).where(eq(readings.id, half.id));
    edited.push({ ...half, ...change });
  }

  const detail = { measurementId, takenAt, from: valuesOf(old), to: valuesOf(edited) };
  await audit(work, { action: 'reading_edited', actorId: actor.id, patientId, detail });
  const raised = await alertAfresh(work, circle, edited, ranges, 'reading_edited');
  await watchHeartRate(work, circle, edited);
  const notifiedIds = [...new Set(raised.flatMap((alert) => alert.notifiedIds))];
  return { ...toReading(await findReading(work, id)), notifiedIds };
}

/** Deletes softly, so that a replay of the id cannot bring the reading back. */
export async function removeReading(
  work: Work,
  { actor, circle }: InCircle,
  id: string,
): Promise<Reading> {
  const reading = await findReading(work, id);
  if (reading.deletedAt) return toReading(reading);

  const { patientId, measurementId, takenAt } = reading;
  const halves = await editableHalves(work, reading);
  const deleted = await work.db
    .update(readings)
    .set({ deletedAt: work.now })
    .where(inArray(readings.id, idsOf(halves)))
    .returning();

  const detail = { measurementId, takenAt, halves: valuesOf(halves) };
  await audit(work, { action: 'reading_deleted', actorId: actor.id, patientId, detail });
  await alertAfresh(work, circle, deleted, circle.ranges, 'reading_deleted');
  return toReading(reading);
}
