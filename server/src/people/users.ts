import type { User } from '@dilasa/core/people';
import { and, eq } from 'drizzle-orm';
import type { Db } from '../db/database';
import { only, onViolating } from '../db/rows';
import { Refused } from '../http/refusal';
import type { Work } from '../work';
import { isActiveUser, ONE_PERSON_A_PHONE, users } from './tables';

type NewUser = Pick<User, 'name' | 'phone' | 'role'> & Partial<Pick<User, 'language'>>;

const refusePhoneInUse = (field: string) =>
  onViolating(ONE_PERSON_A_PHONE, () => new Refused('phone_in_use', { [field]: 'phone_in_use' }));

export async function findUserByPhone(db: Db, phone: string): Promise<User | null> {
  const [user] = await db
    .select()
    .from(users)
    .where(and(eq(users.phone, phone), isActiveUser));
  return user ?? null;
}

/** One phone is one person with one role; a reuse is refused under `phoneField`. */
export const createUser = (
  { db, now }: Pick<Work, 'db' | 'now'>,
  user: NewUser,
  phoneField = 'phone',
): Promise<User> =>
  db
    .insert(users)
    .values({ ...user, createdAt: now })
    .returning()
    .then(only, refusePhoneInUse(phoneField));

export const changeUser = (
  db: Db,
  id: string,
  change: Partial<Pick<User, 'name' | 'phone' | 'language'>>,
): Promise<User> =>
  db
    .update(users)
    // The id keeps the statement valid when nothing else is set.
    .set({ ...change, id })
    .where(eq(users.id, id))
    .returning()
    .then(only, refusePhoneInUse('phone'));
