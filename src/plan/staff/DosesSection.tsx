import { itemsOn, type Plan } from '@dilasa/core/plan';
import { useTranslation } from 'react-i18next';
import { useToday } from '@/api/clock';
import { RowGroup, Section } from '@/ui';
import { ItemRow } from './ItemRow';

/** Each dose with how often it is taken. Doses change with their prescription. */
export function DosesSection({ plan }: { plan: Plan }) {
  const { t } = useTranslation();
  const doses = itemsOn(plan, useToday(), 'medication');
  if (doses.length === 0) return null;
  return (
    <Section title={t('plan.doses')}>
      <RowGroup>
        {doses.map((item) => (
          <ItemRow key={item.id} plan={plan} item={item} />
        ))}
      </RowGroup>
    </Section>
  );
}
