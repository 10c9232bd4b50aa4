import { createHmac, randomInt } from 'node:crypto';
import { SIGN_IN_CODE } from '@dilasa/core/auth';
import { before, HOUR } from '@dilasa/core/time';
import { and, eq, gt, isNull, lt, lte, or, sql } from 'drizzle-orm';
import { Refused } from '../http/refusal';
import type { Work } from '../work';
import { signInCodes as codes } from './tables';

// Keyed, because a plain hash of six digits is undone in a moment.
const hashCode = (secret: string, phone: string, code: string) =>
  createHmac('sha256', secret).update(`${phone}:${code}`).digest('base64url');

/** Replaces the phone's code, unless it has asked too soon or too often. */
export async function issueCode({ db, now }: Work, secret: string, phone: string): Promise<string> {
  const { digits, resendAfter, perPhonePerHour } = SIGN_IN_CODE;
  const code = String(randomInt(10 ** digits)).padStart(digits, '0');
  const fresh = { codeHash: hashCode(secret, phone, code), sentAt: now, tries: 0 };
  const hourIsOver = lte(codes.hourStartedAt, before(now, HOUR));
  const underCap = or(hourIsOver, lt(codes.sentThisHour, perPhonePerHour));
  const hasWaited = or(isNull(codes.codeHash), lte(codes.sentAt, before(now, resendAfter)));

  const { rowCount } = await db
    .insert(codes)
    .values({ ...fresh, phone, hourStartedAt: now, sentThisHour: 1 })
    .onConflictDoUpdate({
      target: codes.phone,
      setWhere: and(underCap, hasWaited),
      set: {
        ...fresh,
        hourStartedAt: sql`case when ${hourIsOver} then ${now} else ${codes.hourStartedAt} end`,
        sentThisHour: sql`case when ${hourIsOver} then 1 else ${codes.sentThisHour} + 1 end`,
      },
    });
  if (rowCount) return code;

  const isUnderCap = await db.$count(codes, and(eq(codes.phone, phone), underCap));
  throw new Refused(isUnderCap ? 'resend_too_soon' : 'rate_limited');
}

/** Lets the phone ask again at once. The try still counts towards its cap. */
export async function withdrawCode({ db }: Work, phone: string): Promise<void> {
  await db.update(codes).set({ codeHash: null }).where(eq(codes.phone, phone));
}

/** Uses the code up, or refuses. Call it outside a transaction, so that a wrong try counts. */
export async function redeemCode({ db, now }: Work, secret: string, phone: string, code: string) {
  const tried = await db
    .update(codes)
    .set({ tries: sql`${codes.tries} + 1` })
    .where(
      and(
        eq(codes.phone, phone),
        lt(codes.tries, SIGN_IN_CODE.tries),
        gt(codes.sentAt, before(now, SIGN_IN_CODE.lifetime)),
      ),
    );
  if (!tried.rowCount) throw new Refused('code_expired');

  const redeemed = await db
    .delete(codes)
    .where(and(eq(codes.phone, phone), eq(codes.codeHash, hashCode(secret, phone, code))));
  if (!redeemed.rowCount) throw new Refused('wrong_code');
}

export async function forgetExpiredCodes({ db, now }: Work): Promise<void> {
  await db.delete(codes).where(lt(codes.sentAt, before(now, HOUR)));
}
