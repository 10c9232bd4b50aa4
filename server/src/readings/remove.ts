import { isEditable, type Reading } from '@dilasa/core/readings';
import { and, eq } from 'drizzle-orm';
import { announceChange } from '../access/circle';
import type { InCircle } from '../access/policy';
import { resolveAlerts } from '../alerts/settle';
import { alerts } from '../alerts/tables';
import { audit } from '../audit/audit';
import { only } from '../db/rows';
import { Refused } from '../http/refusal';
import type { Work } from '../work';
import { toReading } from './list';
import { isKeptReading, readings } from './tables';

/** Deletes softly, so that a replay of the id cannot bring the reading back. */
export async function removeReading(
  work: Work,
  { actor, circle }: InCircle,
  id: string,
): Promise<Reading> {
  const reading = only(await work.db.select().from(readings).where(eq(readings.id, id)));
  if (reading.deletedAt) return toReading(reading);
  if (!isEditable(reading, work.now)) throw new Refused('not_editable');

  const { patientId, measurementId, takenAt } = reading;
  const halves = await work.db
    .update(readings)
    .set({ deletedAt: work.now })
    .where(
      and(
        eq(readings.patientId, patientId),
        eq(readings.takenAt, takenAt),
        eq(readings.measurementId, measurementId),
        isKeptReading,
      ),
    )
    .returning({ type: readings.type, value: readings.value });

  const isItsOpenAlert = and(eq(alerts.readingId, measurementId), eq(alerts.status, 'open'));
  await resolveAlerts(work, circle, isItsOpenAlert, 'reading_deleted');
  const detail = { measurementId, takenAt, halves };
  await audit(work, { action: 'reading_deleted', actorId: actor.id, patientId, detail });
  announceChange(work, circle, 'readings');
  return toReading(reading);
}
