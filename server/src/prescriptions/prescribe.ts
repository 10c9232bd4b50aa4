import { randomUUID } from 'node:crypto';
import {
  hasEnded,
  medicineName,
  type Directions,
  type NewPrescription,
  type Prescription,
} from '@dilasa/core/prescriptions';
import { dayOf, type Day } from '@dilasa/core/time';
import { eq } from 'drizzle-orm';
import { announceChange } from '../access/circle';
import type { InCircle } from '../access/policy';
import type { AuditAction } from '../audit/tables';
import { isReplay } from '../db/replay';
import { only } from '../db/rows';
import { invalid, Refused } from '../http/refusal';
import { followPrescription } from '../plan/doses';
import { recordPlanChange } from '../plan/record';
import type { Work } from '../work';
import { prescriptions } from './tables';

const load = ({ db }: Work, id: string) =>
  db.select().from(prescriptions).where(eq(prescriptions.id, id)).then(only);

const update = ({ db }: Work, id: string, change: Partial<Prescription>) =>
  db.update(prescriptions).set(change).where(eq(prescriptions.id, id)).returning().then(only);

function checkEnd({ now }: Work, startsOn: Day, endsOn: Day | null) {
  if (endsOn && endsOn < startsOn) throw invalid('endsOn', 'ends_before_start');
  if (endsOn && endsOn < dayOf(now)) throw invalid('endsOn', 'too_old');
}

async function putIntoEffect(
  work: Work,
  access: InCircle,
  action: AuditAction,
  { from, to }: { from?: Prescription; to: Prescription },
) {
  await followPrescription(work, to);
  await recordPlanChange(work, access, action, { name: medicineName(to), from, to });
  announceChange(work, access.circle, 'prescriptions');
  return to;
}

export async function prescribe(work: Work, access: InCircle, request: NewPrescription) {
  const { id = randomUUID(), startsOn = dayOf(work.now) } = request;
  if (await isReplay(work.db, prescriptions, { ...request, id })) return load(work, id);
  checkEnd(work, startsOn, request.endsOn);

  const to = await work.db
    .insert(prescriptions)
    .values({ ...request, id, startsOn, authorId: access.actor.id, createdAt: work.now })
    .returning()
    .then(only);
  return putIntoEffect(work, access, 'prescription_added', { to });
}

export async function changeDirections(
  work: Work,
  access: InCircle,
  id: string,
  directions: Directions,
) {
  const from = await load(work, id);
  if (hasEnded(from, dayOf(work.now))) throw new Refused('wrong_status');
  checkEnd(work, from.startsOn, directions.endsOn);

  const to = await update(work, id, { ...directions, authorId: access.actor.id });
  return putIntoEffect(work, access, 'prescription_changed', { from, to });
}

export async function stopPrescription(work: Work, access: InCircle, id: string) {
  const prescription = await load(work, id);
  if (hasEnded(prescription, dayOf(work.now))) return prescription;

  const to = await update(work, id, { stoppedOn: dayOf(work.now) });
  return putIntoEffect(work, access, 'prescription_stopped', { to });
}
