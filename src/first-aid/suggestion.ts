import type { Incident } from '@dilasa/core/incidents';
import { involvesFall } from '@/incidents/facts';
import type { FirstAidCard } from './cards';

/** The card that matches an SOS. Stroke signs and a fall come first, as both rule out aspirin. */
export function getSuggestedCardName(
  incident: Pick<Incident, 'trigger' | 'timeline' | 'symptoms'>,
): FirstAidCard['name'] | undefined {
  const { symptoms } = incident;
  if (symptoms.includes('one_sided_weakness')) return 'stroke';
  if (involvesFall(incident)) return 'fall';
  if (symptoms.includes('chest_pain')) return 'chest-pain';
  if (symptoms.includes('breathless')) return 'breathless';
  return undefined;
}
