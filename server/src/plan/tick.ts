import { takesTickOn, type Tick } from '@dilasa/core/plan';
import { isInFuture } from '@dilasa/core/readings';
import { dayOf, momentOn } from '@dilasa/core/time';
import { announceChange, type Circle } from '../access/circle';
import { reviewLateTick } from '../adherence/check';
import { invalid } from '../http/refusal';
import type { Work } from '../work';
import { loadItem } from './items';
import { ticks } from './tables';

export async function saveTick(work: Work, circle: Circle, tick: Tick): Promise<Tick> {
  const { planItemId, date, done } = tick;
  if (isInFuture(momentOn(date), work.now)) throw invalid('date', 'in_future');
  if (!takesTickOn(await loadItem(work, planItemId), date)) throw invalid('date', 'not_on_plan');

  await work.db
    .insert(ticks)
    .values(tick)
    .onConflictDoUpdate({ target: [ticks.planItemId, ticks.date], set: { done } });
  if (date < dayOf(work.now)) await reviewLateTick(work, circle, tick);
  announceChange(work, circle, 'plan');
  return tick;
}
