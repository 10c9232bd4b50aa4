import type { User } from '@dilasa/core/people';
import type { Moment } from '@dilasa/core/time';
import { circleOf } from '@dilasa/server/access/circle';
import type { InCircle } from '@dilasa/server/access/policy';
import { findUserByPhone } from '@dilasa/server/people/users';
import type { Services } from '@dilasa/server/services';
import type { Work } from '@dilasa/server/work';
import { samplePeople, type PatientKey, type SampleKey } from '../samples/people';

/** Adds one feature's sample data through the server's own functions. */
export type Seed = (work: Work, services: Services) => Promise<void>;

/** The same work, done at another moment. */
export const at = (work: Work, moment: Moment): Work => ({
  ...work,
  now: new Date(moment).toISOString(),
});

export async function sampleUser({ db }: Work, key: SampleKey): Promise<User> {
  const user = await findUserByPhone(db, samplePeople[key].phone);
  if (!user) throw new Error(`The sample person "${key}" is gone. Run: npm run dev -- --reset`);
  return user;
}

/** What the access policy would grant one sample person around a sample patient. */
export async function access(work: Work, actor: SampleKey, patient: PatientKey): Promise<InCircle> {
  const { id } = await sampleUser(work, patient);
  return { actor: await sampleUser(work, actor), circle: await circleOf(work, id) };
}
