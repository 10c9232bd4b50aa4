import type { Alert, OffScaleReport } from '@dilasa/core/alerts';
import { isInFuture, targetOf } from '@dilasa/core/readings';
import { and, desc, eq, isNull } from 'drizzle-orm';
import type { Circle } from '../access/circle';
import { isInIds } from '../db/columns';
import { prepared, type Db } from '../db/database';
import { groupBy, only } from '../db/rows';
import { invalid, Refused } from '../http/refusal';
import type { Work } from '../work';
import { raiseOffRange } from './off-range';
import { alerts, isUnresolved } from './tables';

/** The report's id becomes the alert's, so that a replay finds it. */
export async function reportOffScale(
  work: Work,
  circle: Circle,
  report: OffScaleReport,
): Promise<Alert> {
  const [earlier] = await work.db.select().from(alerts).where(eq(alerts.id, report.id));
  if (earlier?.patientId === circle.patientId) return earlier;
  if (earlier) throw new Refused('id_in_use');
  if (isInFuture(report.takenAt, work.now)) throw invalid('takenAt', 'in_future');

  const target = targetOf(report.vital, circle.ranges);
  return raiseOffRange(work, circle, [
    { ...report, target, severity: 'critical', source: 'manual', value: null, diastolic: null },
  ]).then(only);
}

const unresolvedReports = prepared('unresolved_off_scale_reports', (db) =>
  db
    .select()
    .from(alerts)
    .where(
      and(
        isInIds(alerts.patientId),
        isUnresolved,
        eq(alerts.kind, 'off_range'),
        isNull(alerts.value),
      ),
    )
    .orderBy(desc(alerts.takenAt)),
);

/** Unresolved reports by patient id, newest first. */
export async function loadOffScaleReports(db: Db, patientIds: string[]) {
  const reports = await unresolvedReports(db).execute({ ids: patientIds });
  return groupBy(reports, ({ patientId }) => patientId);
}
