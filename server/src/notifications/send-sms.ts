import { after, DAY, elapsed, SECOND } from '@dilasa/core/time';
import { and, eq, isNull } from 'drizzle-orm';
import { alerts } from '../alerts/tables';
import type { Db } from '../db/database';
import { escalations } from '../escalations/tables';
import { incidents } from '../incidents/tables';
import type { Services } from '../services';
import { notificationSms } from '../sms/messages';
import { withoutTransaction, type Work } from '../work';
import type { ClaimedSms, SmsOutcome } from './sms-queue';

const MAX_AGE = DAY;

const getRetryDelay = ({ incidentId, smsTries }: ClaimedSms) =>
  (incidentId ? Math.min(smsTries, 30) : Math.min(2 ** smsTries, 60)) * SECOND;

/** Late ticks showed that the plan was not missed. */
async function isWithdrawn(db: Db, escalationId: string) {
  const rows = await db
    .select({ id: escalations.id })
    .from(escalations)
    .innerJoin(alerts, eq(alerts.id, escalations.alertId))
    .where(and(eq(escalations.id, escalationId), eq(alerts.resolution, 'late_ticks')));
  return rows.length > 0;
}

async function isOutdated({ db, now }: Work, { payload, createdAt }: ClaimedSms) {
  if (elapsed(createdAt, now) > MAX_AGE) return true;
  if (payload.kind === 'escalation') return isWithdrawn(db, payload.escalationId);
  if (payload.kind !== 'sos' || !payload.reminder) return false;
  const isAnswered = and(eq(incidents.id, payload.incidentId), isNull(incidents.nextPageAt));
  return (await db.$count(incidents, isAnswered)) > 0;
}

/** Makes one attempt, unless `sms` is outdated or its recipient has lost access. */
export async function sendClaimedSms(services: Services, sms: ClaimedSms): Promise<SmsOutcome> {
  const { clock, log, settings, smsSender } = services;
  if (!sms.hasAccess || (await isOutdated(withoutTransaction(services), sms))) return {};
  try {
    const message = notificationSms(sms.language, sms, settings.ambulanceNumber);
    await smsSender.send({ to: sms.phone, ...message });
    return { sentAt: clock.now() };
  } catch (err) {
    log.error({ err }, 'An SMS was not sent');
    return { retryAt: after(clock.now(), getRetryDelay(sms)) };
  }
}
