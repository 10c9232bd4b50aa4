import { randomUUID } from 'node:crypto';
import { erraticSide, erraticSpell } from '@dilasa/core/incidents';
import { ERRATIC_RATE } from '@dilasa/core/readings';
import { before } from '@dilasa/core/time';
import { and, desc, eq, gte } from 'drizzle-orm';
import type { Circle } from '../access/circle';
import { isKeptReading, readings, type ReadingRow } from '../readings/tables';
import type { Work } from '../work';
import { findLiveIncident, startCountdown } from './open';
import { publishIncident } from './record';
import { incidents } from './tables';

// The newest reading of a spell may be a window old, and its oldest a window older still.
const LOOK_BACK = 2 * ERRATIC_RATE.window;

const recentHeartRates = ({ db, now }: Work, { patientId }: Circle) =>
  db
    .select()
    .from(readings)
    .where(
      and(
        eq(readings.patientId, patientId),
        eq(readings.type, 'heart_rate'),
        gte(readings.takenAt, before(now, LOOK_BACK)),
        isKeptReading,
      ),
    );

async function lastEndedSpell({ db }: Work, { patientId }: Circle) {
  const [last] = await db
    .select()
    .from(incidents)
    .where(and(eq(incidents.patientId, patientId), eq(incidents.trigger, 'erratic_hr')))
    .orderBy(desc(incidents.createdAt))
    .limit(1);
  // One that the phone opened by itself names no spell.
  return last?.endedAt
    ? { takenAt: last.createdAt, ...last.spell, endedAt: last.endedAt }
    : undefined;
}

export const isErraticRate = ({ type, value }: ReadingRow) =>
  type === 'heart_rate' && Boolean(erraticSide(value));

/** Opens a countdown when newly saved readings complete an erratic spell. */
export async function watchHeartRate(work: Work, circle: Circle, saved: ReadingRow[]) {
  if (!saved.some(isErraticRate)) return;
  if (await findLiveIncident(work, circle)) return;

  const heartRates = await recentHeartRates(work, circle);
  const spell = erraticSpell(heartRates, work.now, await lastEndedSpell(work, circle));
  if (!spell) return;
  const { id } = await startCountdown(work, circle, {
    id: randomUUID(),
    trigger: 'erratic_hr',
    spell,
  });
  await publishIncident(work, circle, id);
}
