import { itemsOn, type HabitKind, type Plan, type PlanItem } from '@dilasa/core/plan';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useToday } from '@/api/clock';
import { useUser } from '@/session/store';
import { Row, RowGroup, Section } from '@/ui';
import { ITEM_ICONS } from '../icons';
import { AddHabitSheet } from './AddHabitSheet';
import { EditHabitSheet } from './EditHabitSheet';
import { ItemRow } from './ItemRow';

/** The diet or the exercise items, which the coach alone can change. */
export function HabitsSection({ plan, kind }: { plan: Plan; kind: HabitKind }) {
  const { t } = useTranslation();
  const canEdit = useUser().role === 'coach';
  const [open, setOpen] = useState<PlanItem | 'new'>();
  const close = () => setOpen(undefined);
  const items = itemsOn(plan, useToday(), kind);
  const link = {
    icon: Plus,
    label: t('plan.habit.addShort'),
    accessibilityLabel: t(`plan.habit.add.${kind}`),
    onPress: () => setOpen('new'),
  };

  return (
    <Section title={t(`plan.groups.${kind}`)} link={canEdit ? link : undefined}>
      <RowGroup>
        {items.map((item) => (
          <ItemRow
            key={item.id}
            plan={plan}
            item={item}
            onPress={canEdit ? () => setOpen(item) : undefined}
          />
        ))}
        {items.length === 0 && (
          <Row
            icon={ITEM_ICONS[kind]}
            tone="muted"
            title={t('plan.habit.none')}
            detail={t(canEdit ? 'plan.habit.noneForCoach' : 'plan.habit.noneForOthers')}
          />
        )}
      </RowGroup>
      {open === 'new' ? (
        <AddHabitSheet patientId={plan.patientId} kind={kind} current={items} onClose={close} />
      ) : (
        open && <EditHabitSheet item={open} onClose={close} />
      )}
    </Section>
  );
}
