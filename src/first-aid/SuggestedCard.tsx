import type { Incident } from '@dilasa/core/incidents';
import { Card } from '@/ui';
import { FIRST_AID_CARDS } from './cards';
import { FirstAidRow } from './FirstAidRow';
import { getSuggestedCardName } from './suggestion';

/** Links to the first-aid card that matches `incident`, since the full list is below the fold. */
export function SuggestedCard({ incident }: { incident: Incident }) {
  const cardName = getSuggestedCardName(incident);
  const card = FIRST_AID_CARDS.find(({ name }) => name === cardName);
  if (!card) return null;
  return (
    <Card flush>
      <FirstAidRow card={card} />
    </Card>
  );
}
