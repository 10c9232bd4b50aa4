import { doseTimes, medicineName, type Prescription } from '@dilasa/core/prescriptions';
import { dayOf } from '@dilasa/core/time';
import { and, eq, isNull } from 'drizzle-orm';
import type { Work } from '../work';
import { addItem, changeItem, stopItem } from './items';
import { planItems } from './tables';

/**
 * Gives a prescription one daily item for each dose. A dose that outlasts a change keeps its item,
 * so that one already taken today is not asked for again.
 */
export async function followPrescription(work: Work, prescription: Prescription) {
  const { id, patientId, drug, food, note, endsOn, authorId } = prescription;
  const doses = prescription.stoppedOn ? null : prescription.doses;
  const today = dayOf(work.now);
  // Nobody can have missed a task before it was on their plan.
  const startsOn = prescription.startsOn > today ? prescription.startsOn : today;
  const items = await work.db
    .select()
    .from(planItems)
    .where(and(eq(planItems.prescriptionId, id), isNull(planItems.stoppedOn)));

  for (const time of doseTimes) {
    const item = items.find(({ dose }) => dose?.time === time);
    const amount = doses?.[time];
    if (!amount) {
      if (item) await stopItem(work, item.id);
      continue;
    }
    const dose = { time, amount, food, knownAs: drug.knownAs };
    const directions = { text: medicineName(prescription), dose, note, endsOn, authorId };
    if (item) {
      await changeItem(work, item.id, directions);
    } else {
      const task = { kind: 'medication', frequency: 'daily', prescriptionId: id } as const;
      await addItem(work, { ...task, ...directions, patientId, startsOn });
    }
  }
}
