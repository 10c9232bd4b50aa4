import { before, dayOf, HOUR, momentOn, shiftDay } from '@dilasa/core/time';
import { judgeDays } from '@dilasa/server/adherence/check';
import { only } from '@dilasa/server/db/rows';
import { addNote, closeByHand } from '@dilasa/server/escalations/follow-up';
import { openByHand } from '@dilasa/server/escalations/open';
import { escalations } from '@dilasa/server/escalations/tables';
import { eq } from 'drizzle-orm';
import type { PatientKey } from '../samples/people';
import { access, at, type Seed } from './seed';

export const seedEscalations: Seed = async (work) => {
  const daysAgo = (days: number, hour = 0) =>
    at(work, momentOn(shiftDay(dayOf(work.now), -days), hour));

  /** Runs the three-day rule on the night that the patient's third missed day ended, and today. */
  async function escalated(patient: PatientKey, days: number) {
    const manager = await access(work, 'anita', patient);
    for (const night of [daysAgo(days), daysAgo(0)]) {
      await judgeDays(night, manager.circle, dayOf(night.now));
    }
    const theirs = eq(escalations.patientId, manager.circle.patientId);
    const { id } = only(await work.db.select().from(escalations).where(theirs));
    return [manager, id] as const;
  }

  await escalated('gurpreet', 0);
  await escalated('venkat', 0);
  await addNote(daysAgo(1, 11), ...(await escalated('subir', 1)), {
    text: 'Called twice, no answer. Will try the landline tomorrow.',
  });
  await closeByHand(daysAgo(8, 12), ...(await escalated('bhavesh', 8)), {
    text: 'Away at a wedding, and took every medicine. Walking again from today.',
  });

  const forFarida = await access(work, 'anita', 'farida');
  await openByHand(at(work, before(work.now, 3 * HOUR)), forFarida, {
    patientId: forFarida.circle.patientId,
    reason: 'The BP cuff leaks. Send a new one this week.',
    notify: false,
  });
};
