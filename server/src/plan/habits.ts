import { randomUUID } from 'node:crypto';
import type { Habit, NewHabit } from '@dilasa/core/plan';
import { dayOf } from '@dilasa/core/time';
import type { InCircle } from '../access/policy';
import { isReplay } from '../db/replay';
import { Refused } from '../http/refusal';
import type { Work } from '../work';
import { addItem, changeItem, loadItem, stopItem } from './items';
import { recordPlanChange } from './record';
import { planItems } from './tables';

/** A medicine's items change only with its prescription. */
async function loadHabit(work: Work, id: string) {
  const { kind, ...item } = await loadItem(work, id);
  if (kind === 'medication') throw new Refused('forbidden');
  return { kind, ...item };
}

const startHabit = (work: Work, { actor }: InCircle, habit: NewHabit) =>
  addItem(work, { ...habit, startsOn: dayOf(work.now), authorId: actor.id });

export async function addHabit(work: Work, access: InCircle, habit: NewHabit) {
  const { id = randomUUID() } = habit;
  if (await isReplay(work.db, planItems, { ...habit, id })) return loadHabit(work, id);

  const to = await startHabit(work, access, { ...habit, id });
  await recordPlanChange(work, access, 'plan_item_added', { name: to.text, to });
  return to;
}

export async function changeHabit(work: Work, access: InCircle, id: string, habit: Habit) {
  const from = await loadHabit(work, id);
  if (from.stoppedOn) throw new Refused('wrong_status');

  // Changed in place, a new frequency would judge past days afresh.
  const startsAnew = habit.frequency !== from.frequency;
  if (startsAnew) await stopItem(work, id);
  const to = startsAnew
    ? await startHabit(work, access, { ...habit, kind: from.kind, patientId: from.patientId })
    : await changeItem(work, id, { ...habit, authorId: access.actor.id });
  await recordPlanChange(work, access, 'plan_item_changed', { name: to.text, from, to });
  return to;
}

export async function stopHabit(work: Work, access: InCircle, id: string) {
  const habit = await loadHabit(work, id);
  if (habit.stoppedOn) return habit;

  const to = await stopItem(work, id);
  await recordPlanChange(work, access, 'plan_item_stopped', { name: to.text, to });
  return to;
}
