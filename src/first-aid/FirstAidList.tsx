import { RowGroup } from '@/ui';
import { FIRST_AID_CARDS } from './cards';
import { FirstAidRow } from './FirstAidRow';

export function FirstAidList() {
  return (
    <RowGroup>
      {FIRST_AID_CARDS.map((card) => (
        <FirstAidRow key={card.name} card={card} />
      ))}
    </RowGroup>
  );
}
