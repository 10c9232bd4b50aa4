import { CRITICAL_REMINDERS } from '@dilasa/core/readings';
import { and, eq, isNotNull, lte, sql } from 'drizzle-orm';
import { sweepOf } from '../jobs/sweep';
import { notifyOffRange } from './notify-off-range';
import { alerts } from './tables';

const { patientId, vital, direction, remindAt, createdAt } = alerts;

const lastReminderAt = sql`${createdAt} + ${CRITICAL_REMINDERS[1]} * interval '1 millisecond'`;

/** One reminder stands for a whole group, so that a stream of critical readings is not a storm. */
export const remindOfCriticalAlerts = sweepOf(
  ({ db, now }) =>
    db.selectDistinct({ patientId, vital, direction }).from(alerts).where(lte(remindAt, now)),

  async (work, circle, group) => {
    const inGroup = and(
      eq(patientId, group.patientId),
      sql`(${vital}, ${direction}) = (${group.vital}, ${group.direction})`,
    );
    if (!(await work.db.$count(alerts, and(inGroup, lte(remindAt, work.now))))) return;

    const reminded = await work.db
      .update(alerts)
      .set({
        remindAt: sql`case when greatest(${remindAt}, ${work.now}) < ${lastReminderAt} then ${lastReminderAt} end`,
      })
      .where(and(inGroup, isNotNull(remindAt)))
      .returning();
    const latest = reminded.reduce((a, b) => (b.takenAt > a.takenAt ? b : a));
    await notifyOffRange(work, circle, latest, { reminder: true });
  },
);
