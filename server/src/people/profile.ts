import type { User } from '@dilasa/core/people';
import { announceChange, SEATS } from '../access/circle';
import { seatsPerson } from '../access/policy';
import { patients } from '../patients/tables';
import type { Work } from '../work';
import { changeUser } from './users';

/** Makes the open screens of every circle that `user` belongs to refetch its names. */
async function announceRename(work: Work, user: User): Promise<void> {
  for (const seats of await work.db.select(SEATS).from(patients).where(seatsPerson(user))) {
    announceChange(work, { patientId: seats.patient, seats }, 'patient');
  }
}

export async function changeOwnProfile(
  work: Work,
  actor: User,
  change: Partial<Pick<User, 'name' | 'language'>>,
): Promise<User> {
  const user = await changeUser(work.db, actor.id, change);
  if (user.name !== actor.name) await announceRename(work, user);
  return user;
}
