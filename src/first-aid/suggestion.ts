import type { Incident } from '@dilasa/core/incidents';
import type { FirstAidCard } from './cards';

/** The card that matches an SOS. Stroke signs and a fall come first, as both rule out aspirin. */
export function getSuggestedCardName({
  trigger,
  symptoms,
}: Pick<Incident, 'trigger' | 'symptoms'>): FirstAidCard['name'] | undefined {
  if (symptoms.includes('one_sided_weakness')) return 'stroke';
  if (trigger === 'fall') return 'fall';
  if (symptoms.includes('chest_pain')) return 'chest-pain';
  if (symptoms.includes('breathless')) return 'breathless';
  return undefined;
}
