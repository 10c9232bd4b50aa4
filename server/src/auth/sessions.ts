import { isStaff, type User } from '@dilasa/core/people';
import { before, DAY, elapsed, HOUR } from '@dilasa/core/time';
import { and, eq, lt, sql } from 'drizzle-orm';
import { circleColumns, toCircle, type Circle } from '../access/circle';
import { prepared } from '../db/database';
import { patients } from '../patients/tables';
import { isActiveUser, users } from '../people/tables';
import type { Work } from '../work';
import { sessions } from './tables';
import { hashToken, newToken } from './tokens';

const IDLE_LIFETIME = { family: 90 * DAY, staff: 14 * DAY };

// Renewing on every call would turn each read into a write.
const RENEW_AFTER = HOUR;

export interface Session {
  id: string;
  /** Null while the phone is not enrolled. */
  user: User | null;
  /** Null unless `user` is a patient. Read with the session, to save their calls a round trip. */
  ownCircle: Circle | null;
}

const sessionByHash = prepared('session_by_hash', (db) =>
  db
    .select({ lastUsedAt: sessions.lastUsedAt, user: users, circle: circleColumns })
    .from(sessions)
    .leftJoin(users, and(eq(users.phone, sessions.phone), isActiveUser))
    .leftJoin(patients, eq(patients.id, users.id))
    .where(eq(sessions.tokenHash, sql.placeholder('id'))),
);

/** Answers with the token, which is stored only as a hash. */
export async function openSession({ db, now }: Work, phone: string): Promise<string> {
  const token = newToken();
  await db.insert(sessions).values({ tokenHash: hashToken(token), phone, lastUsedAt: now });
  return token;
}

export async function findSession({ db, now }: Work, token: unknown): Promise<Session | null> {
  if (typeof token !== 'string') return null;
  const id = hashToken(token);
  const [found] = await sessionByHash(db).execute({ id });
  if (!found) return null;

  const { user, circle, lastUsedAt } = found;
  const idle = elapsed(lastUsedAt, now);
  if (idle > IDLE_LIFETIME[user && isStaff(user.role) ? 'staff' : 'family']) return null;
  if (idle > RENEW_AFTER) {
    await db.update(sessions).set({ lastUsedAt: now }).where(eq(sessions.tokenHash, id));
  }
  return { id, user, ownCircle: user && circle && toCircle({ user, circle }) };
}

export async function endSession({ db, live }: Work, session: Session): Promise<void> {
  await db.delete(sessions).where(eq(sessions.tokenHash, session.id));
  live.disconnect(session.id);
}

export async function signOutEverywhere({ db, live }: Work, user: Pick<User, 'id' | 'phone'>) {
  await db.delete(sessions).where(eq(sessions.phone, user.phone));
  live.disconnect(user.id);
}

export async function forgetExpiredSessions({ db, now }: Work): Promise<void> {
  await db.delete(sessions).where(lt(sessions.lastUsedAt, before(now, IDLE_LIFETIME.family)));
}
