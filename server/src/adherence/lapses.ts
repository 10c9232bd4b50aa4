import { escalatedRoles } from '@dilasa/core/escalations';
import {
  isSameLapse,
  LAPSE_DAYS,
  lapsesIn,
  reviewDays,
  undoneDuring,
  type DayReview,
  type Lapse,
} from '@dilasa/core/plan';
import { dayOf, eachDay, shiftDay, type Day } from '@dilasa/core/time';
import { and, eq, gte } from 'drizzle-orm';
import { membersOf, type Circle } from '../access/circle';
import { draftAlert, openAlerts } from '../alerts/open';
import { groupBy } from '../db/rows';
import { changeIfOpen, closeForLateTicks } from '../escalations/follow-up';
import { openEscalation } from '../escalations/open';
import { loadDiary } from '../plan/load';
import type { Work } from '../work';
import { lapses, type LapseRow } from './tables';

interface Survey {
  firstDay: Day;
  reviews: DayReview[];
  /** The lapses from `firstDay` on, as the ticks now stand. */
  found: Lapse[];
  /** Every lapse of the patient's that has been escalated. */
  known: LapseRow[];
}

/** Judges the finished days from `since` on, reaching back to the start of any run they touch. */
export async function surveyDays({ db, now }: Work, circle: Circle, since: Day): Promise<Survey> {
  const known = await db
    .select()
    .from(lapses)
    .where(eq(lapses.patientId, circle.patientId))
    .orderBy(lapses.firstDay);
  const reach = shiftDay(since, -LAPSE_DAYS);
  const touched = known.find(({ firstDay, lastDay }) => firstDay < reach && reach <= lastDay);
  const firstDay = touched?.firstDay ?? reach;

  const diary = await loadDiary(db, circle.patientId, firstDay);
  const reviews = reviewDays(diary, eachDay(firstDay, shiftDay(dayOf(now), -1)));
  return { firstDay, reviews, found: lapsesIn(reviews), known };
}

/** What an escalation says of its lapses. Those of medicines come last, and so speak for it. */
function describe(itsLapses: readonly Lapse[], { reviews }: Survey) {
  const lapse = itsLapses.at(-1);
  if (!lapse) return undefined;
  const { kind: cause, firstDay, lastDay } = lapse;
  const undone = undoneDuring(lapse, reviews);
  const items = undone.map(({ kind, text, preset }) => ({ kind, text, preset }));
  const reason = items.map(({ text }) => text).join(', ');
  return { cause, reason, missed: { firstDay, lastDay, items } };
}

/** Keeps each escalation in step with its lapses, and closes one that has none left. */
export async function followKnownLapses(work: Work, circle: Circle, survey: Survey) {
  const { firstDay, found, known } = survey;
  const isSurveyed = (lapse: Lapse) => lapse.lastDay >= firstDay;
  if (!known.some(isSurveyed)) return;

  for (const [id, former] of groupBy(known, (lapse) => lapse.escalationId)) {
    const remaining = found.filter((lapse) => former.some((old) => isSameLapse(old, lapse)));
    const facts = describe(remaining, survey);
    if (facts) await changeIfOpen(work, circle, id, facts);
    else if (former.every(isSurveyed)) await closeForLateTicks(work, circle, id);
  }

  const rows = found.flatMap((lapse) => {
    const former = known.findLast((old) => isSameLapse(old, lapse));
    return former ? { ...former, ...lapse } : [];
  });
  await work.db
    .delete(lapses)
    .where(and(eq(lapses.patientId, circle.patientId), gte(lapses.lastDay, firstDay)));
  if (rows.length > 0) await work.db.insert(lapses).values(rows);
}

/** Lapses that come to light together share one alert and one escalation. */
export async function escalateNewLapses(work: Work, circle: Circle, survey: Survey) {
  const fresh = survey.found.filter(
    (lapse) => !survey.known.some((old) => isSameLapse(old, lapse)),
  );
  const facts = describe(fresh, survey);
  if (!facts) return;

  const notifiedIds = membersOf(circle, escalatedRoles);
  const alert = draftAlert(work, circle, {
    kind: 'missed_adherence',
    severity: 'warning',
    notifiedIds,
  });
  await openAlerts(work, circle, [alert]);
  const escalationId = await openEscalation(work, circle, {
    ...facts,
    alertId: alert.id,
    notifiedIds,
  });
  const { patientId } = circle;
  await work.db.insert(lapses).values(fresh.map((one) => ({ ...one, patientId, escalationId })));
}
