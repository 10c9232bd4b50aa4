import type { PlanItem } from '@dilasa/core/plan';
import CircleStop from 'lucide-react-native/icons/circle-stop';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet, TextLink } from '@/ui';
import { useChangeHabit, useStopHabit } from '../queries';
import { textOf } from '../wording';
import { HabitForm } from './HabitForm';

export function EditHabitSheet({ item, onClose }: { item: PlanItem; onClose: () => void }) {
  const { t } = useTranslation();
  const change = useChangeHabit(item.planId, item.id);
  const stop = useStopHabit(item.planId);
  const [isStopping, setStopping] = useState(false);

  return (
    <HabitForm
      title={t('plan.habit.edit')}
      initial={item}
      saving={change}
      onSave={(habit) => change.mutate(habit, { onSuccess: onClose })}
      onClose={onClose}
    >
      <TextLink
        tone="critical"
        icon={CircleStop}
        label={t('plan.habit.stop')}
        onPress={() => setStopping(true)}
      />
      <ConfirmSheet
        destructive
        visible={isStopping}
        title={t('plan.habit.stopTitle', { task: textOf(t, item) })}
        message={t('plan.habit.stopDetail')}
        confirmLabel={t('plan.habit.stop')}
        busy={stop.isPending}
        error={stop.error}
        onConfirm={() => stop.mutate(item.id, { onSuccess: onClose })}
        onClose={() => setStopping(false)}
      />
    </HabitForm>
  );
}
