import { doseTimes, isActiveOn, type Course } from '../prescriptions';
import { shiftDay, weekOf, type Day } from '../time';
import { planItemKinds, type Diary, type PlanItem, type Tick } from './plan';

/** An item as it stands on one day. */
export interface Task {
  item: PlanItem;
  /** The days whose ticks make it done: that day or, for a weekly item, any of its week. */
  doneOn: Day[];
}

export const isDone = ({ doneOn }: Task) => doneOn.length > 0;

/** Tells whether an item was ticked on a day. Of two ticks for the same, the later one counts. */
export function tickLookup(ticks: readonly Tick[]) {
  const values = new Map(ticks.map(({ planItemId, date, done }) => [planItemId + date, done]));
  return ({ id }: PlanItem, day: Day) => values.get(id + day) ?? false;
}

const rank = ({ dose, kind }: PlanItem) =>
  dose ? doseTimes.indexOf(dose.time) : doseTimes.length + planItemKinds.indexOf(kind);

/** Medicines by time of day, then diet, then exercise. */
export const inPlanOrder = (items: Iterable<PlanItem>) =>
  [...items].sort((a, b) => rank(a) - rank(b));

export const itemsOn = ({ items }: Diary, day: Day, kind: PlanItem['kind']) =>
  inPlanOrder(items).filter((item) => item.kind === kind && isActiveOn(item, day));

/** What is due on a day, and what was ticked on it before being stopped. */
export function tasksOn({ items, ticks }: Diary, day: Day): Task[] {
  const isTicked = tickLookup(ticks);
  const periods = { daily: [day], weekly: weekOf(day) };
  return inPlanOrder(items)
    .filter((item) => isActiveOn(item, day) || isTicked(item, day))
    .map((item) => ({
      item,
      doneOn: periods[item.frequency].filter((date) => isTicked(item, date)),
    }));
}

/** The ticks that turn a task, as shown on this day, from undone to done or back. */
export const toggleTicks = (task: Task, day: Day): Tick[] =>
  isDone(task)
    ? task.doneOn.map((date) => ({ planItemId: task.item.id, date, done: false }))
    : [{ planItemId: task.item.id, date: day, done: true }];

/** The day of a stop still takes ticks, since the dose may have come before it. */
export const takesTickOn = ({ stoppedOn, ...course }: Course, day: Day) =>
  isActiveOn({ ...course, stoppedOn: stoppedOn && shiftDay(stoppedOn, 1) }, day);
