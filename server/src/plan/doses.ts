import { doseTimes, medicineName, type Prescription } from '@dilasa/core/prescriptions';
import { dayOf, shiftDay } from '@dilasa/core/time';
import { and, eq, isNull, or, sql } from 'drizzle-orm';
import type { Work } from '../work';
import { addItem, changeItem, stopItem } from './items';
import { planItems, ticks } from './tables';

/** A prescription's current items, followed by those that were stopped today. */
function selectTodaysItems({ db, now }: Work, prescriptionId: string) {
  const { id, dose, startsOn, stoppedOn } = planItems;
  const today = dayOf(now);
  return db
    .select({ id, dose, startsOn, stoppedOn, isTicked: ticks.done })
    .from(planItems)
    .leftJoin(ticks, and(eq(ticks.planItemId, id), eq(ticks.date, today)))
    .where(
      and(
        eq(planItems.prescriptionId, prescriptionId),
        or(isNull(stoppedOn), eq(stoppedOn, today)),
      ),
    )
    .orderBy(sql`${stoppedOn} nulls first`, startsOn);
}

/**
 * Gives a prescription one daily item for each dose. A dose already taken today is not asked for
 * again: it keeps its item or, if it moves to another time of day, starts there tomorrow.
 */
export async function followPrescription(work: Work, prescription: Prescription) {
  const { id, patientId, drug, food, note, endsOn, authorId } = prescription;
  const doses = prescription.stoppedOn ? null : prescription.doses;
  const today = dayOf(work.now);
  // Nobody can have missed a task before it was on their plan.
  const firstDay = prescription.startsOn > today ? prescription.startsOn : today;
  const items = await selectTodaysItems(work, id);
  const removesTakenDose = items.some(
    ({ dose, isTicked }) => isTicked && dose && !doses?.[dose.time],
  );
  const startsOn = removesTakenDose ? shiftDay(today, 1) : firstDay;

  for (const time of doseTimes) {
    const item = items.find(({ dose }) => dose?.time === time);
    const amount = doses?.[time];
    if (!amount) {
      if (item) await stopItem(work, item.id);
      continue;
    }
    const dose = { time, amount, food, knownAs: drug.knownAs };
    const directions = { text: medicineName(prescription), dose, note, endsOn, authorId };
    const wouldRepeatDose = removesTakenDose && item?.stoppedOn && !item.isTicked;
    if (item && !wouldRepeatDose) {
      const earlierStart = item.startsOn < startsOn ? item.startsOn : startsOn;
      await changeItem(work, item.id, { ...directions, startsOn: earlierStart, stoppedOn: null });
    } else {
      const task = { kind: 'medication', frequency: 'daily', prescriptionId: id } as const;
      await addItem(work, { ...task, ...directions, patientId, startsOn });
    }
  }
}
