import { randomUUID } from 'node:crypto';
import { listValues, type NewReading } from '@dilasa/core/readings';
import { after, DAY, elapsed, HOUR, MINUTE } from '@dilasa/core/time';
import type { InCircle } from '@dilasa/server/access/policy';
import { acknowledgeAlerts, resolveByStaff } from '@dilasa/server/alerts/settle';
import { alerts } from '@dilasa/server/alerts/tables';
import { saveReadings } from '@dilasa/server/readings/save';
import type { Work } from '@dilasa/server/work';
import { eq } from 'drizzle-orm';
import { historyOf, type Sitting } from '../samples/history';
import { patientKeys } from '../samples/people';
import { access, at, type Seed } from './seed';

/** Older alerts have been dealt with. */
const RECENT = 2 * DAY;

const readingsOf = ({ takenAt, source, values }: Sitting): NewReading[] =>
  listValues(values).map((value) => ({ ...value, id: randomUUID(), source, takenAt }));

async function settleAlerts(work: Work, doctor: InCircle) {
  const theirs = eq(alerts.patientId, doctor.circle.patientId);
  const ids = (await work.db.select().from(alerts).where(theirs)).map(({ id }) => id);
  await acknowledgeAlerts(at(work, after(work.now, 8 * MINUTE)), doctor, ids);
  await resolveByStaff(at(work, after(work.now, 5 * HOUR)), doctor, ids);
}

/** Quiet weeks are saved in one go; an episode or a recent reading, at the moment it was taken. */
export const seedReadings: Seed = async (work) => {
  for (const patient of patientKeys) {
    const doctor = await access(work, 'meera', patient);
    const history = historyOf(patient, work.now);
    const unsaved: NewReading[] = [];

    for (const sitting of history) {
      unsaved.push(...readingsOf(sitting));
      const isRecent = elapsed(sitting.takenAt, work.now) < RECENT;
      if (!isRecent && !sitting.isEpisode && sitting !== history.at(-1)) continue;

      const then = at(work, sitting.takenAt);
      await saveReadings(then, doctor.circle, unsaved.splice(0));
      if (!isRecent) await settleAlerts(then, doctor);
    }
  }
};
