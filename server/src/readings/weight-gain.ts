import {
  judgeReading,
  rapidGains,
  WEIGHT_GAIN,
  type Finding,
  type Ranges,
} from '@dilasa/core/readings';
import { after, before, DAY } from '@dilasa/core/time';
import { and, between, eq } from 'drizzle-orm';
import { alerts, isUnresolved } from '../alerts/tables';
import type { Db } from '../db/database';
import { keptReadingsOf, readings, type ReadingRow } from './tables';

/** The furthest apart that two weights can be and still be compared. */
const REACH = (WEIGHT_GAIN.days + 1) * DAY;

function findingOf(weight: ReadingRow, gain: number | undefined, ranges: Ranges): Finding | null {
  if (gain) return { direction: 'high', severity: 'warning', gain };
  return weight.outOfRange ? judgeReading(weight, ranges) : null;
}

/** The gain of each weight that is, or is compared with, one of those that changed. */
async function gainsAround(db: Db, changed: ReadingRow[]) {
  const [first, ...later] = changed
    .filter(({ type }) => type === 'weight')
    .sort((a, b) => a.takenAt.localeCompare(b.takenAt));
  if (!first) return [];

  const last = later.at(-1) ?? first;
  const isNear = between(
    readings.takenAt,
    before(first.takenAt, REACH),
    after(last.takenAt, REACH),
  );
  const weights = await db
    .select()
    .from(readings)
    .where(and(keptReadingsOf(first.patientId, ['weight']), isNear))
    .orderBy(readings.takenAt, readings.receivedAt);
  const gains = rapidGains(weights);
  return weights
    .map((weight, index) => ({ weight, gain: gains[index] }))
    .filter(({ weight }) => weight.takenAt >= first.takenAt);
}

const restateAlert = (db: Db, { id, patientId }: ReadingRow, finding: Finding) =>
  db
    .update(alerts)
    .set({ gain: null, ...finding })
    .where(and(eq(alerts.patientId, patientId), eq(alerts.readingId, id), isUnresolved));

/**
 * Applies the weight-gain rule after readings were saved, edited or deleted. `judged` holds those
 * readings and any later weight that now shows a gain; `cleared`, the weights that no longer do.
 * With no weight among the readings, it asks the database nothing.
 */
export async function reviewWeights(db: Db, changed: ReadingRow[], ranges: Ranges) {
  const judged = new Map(changed.map((row) => [row.id, row]));
  const cleared: ReadingRow[] = [];
  for (const { weight, gain } of await gainsAround(db, changed)) {
    const knownGain = weight.finding?.gain;
    if (gain === knownGain) continue;
    const finding = findingOf(weight, gain, ranges);
    await db.update(readings).set({ finding }).where(eq(readings.id, weight.id));
    if (!knownGain) judged.set(weight.id, { ...weight, finding });
    else if (finding) await restateAlert(db, weight, finding);
    else cleared.push(weight);
  }
  return { judged: [...judged.values()], cleared };
}
