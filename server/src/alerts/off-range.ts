import { alertsToNotify } from '@dilasa/core/alerts';
import {
  CRITICAL_REMINDERS,
  intoMeasurements,
  targetOf,
  toMeasurement,
  type Finding,
  type Ranges,
  type ReadingSource,
  type Vital,
} from '@dilasa/core/readings';
import { after } from '@dilasa/core/time';
import { and, desc, eq, ne } from 'drizzle-orm';
import type { Circle } from '../access/circle';
import { groupBy } from '../db/rows';
import type { ReadingRow } from '../readings/tables';
import type { Work } from '../work';
import { notifyOffRange, recipientsOf } from './notify-off-range';
import { draftAlert, openAlerts } from './open';
import { alerts, isUnresolved, type AlertRow } from './tables';

type Cause = Finding & { vital: Vital; source: ReadingSource } & Partial<AlertRow> &
  Pick<AlertRow, 'value' | 'diastolic' | 'takenAt'>;

async function lastNotified({ db }: Work, { patientId }: Circle, { vital, direction }: Cause) {
  const [alert] = await db
    .select()
    .from(alerts)
    .where(
      and(
        eq(alerts.patientId, patientId),
        eq(alerts.vital, vital),
        eq(alerts.direction, direction),
        isUnresolved,
        ne(alerts.notifiedIds, []),
      ),
    )
    .orderBy(desc(alerts.createdAt), desc(alerts.takenAt))
    .limit(1);
  return alert;
}

export const isStreamed = ({ source }: { source: ReadingSource }) => source === 'device';

async function worthNotifying(work: Work, circle: Circle, causes: Cause[]): Promise<Set<Cause>> {
  const chosen: Cause[] = [];
  for (const group of groupBy(causes, ({ vital, direction }) => vital + direction).values()) {
    const last = group.some(isStreamed) ? await lastNotified(work, circle, group[0]) : undefined;
    chosen.push(...alertsToNotify(group, last));
  }
  return new Set(chosen);
}

/** Every cause becomes an alert; only those that are news also notify. */
export async function raiseOffRange(
  work: Work,
  circle: Circle,
  causes: Cause[],
): Promise<AlertRow[]> {
  if (causes.length === 0) return [];
  const news = await worthNotifying(work, circle, causes);
  const drafts = causes.map((cause) =>
    draftAlert(work, circle, {
      ...cause,
      kind: 'off_range',
      notifiedIds: news.has(cause) ? recipientsOf(circle, cause.severity) : [],
      remindAt: cause.severity === 'critical' ? after(work.now, CRITICAL_REMINDERS[0]) : null,
    }),
  );
  const notifying = drafts.filter(({ notifiedIds }) => notifiedIds.length > 0);
  await openAlerts(work, circle, drafts);
  for (const alert of notifying) await notifyOffRange(work, circle, alert, { reminder: false });
  return drafts;
}

/** One alert for each measurement among these readings that was judged out of range. */
export function alertOnReadings(work: Work, circle: Circle, rows: ReadingRow[], ranges: Ranges) {
  const causes = intoMeasurements(rows).flatMap((halves): Cause[] => {
    const { id, finding, ...measured } = toMeasurement(halves, halves[0].finding);
    if (!finding) return [];
    return [{ ...measured, ...finding, readingId: id, target: targetOf(measured.vital, ranges) }];
  });
  return raiseOffRange(work, circle, causes);
}
