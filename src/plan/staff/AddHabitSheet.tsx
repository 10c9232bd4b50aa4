import { PRESETS, type Habit, type HabitKind, type PlanItem } from '@dilasa/core/plan';
import { randomUUID } from 'expo-crypto';
import PenLine from 'lucide-react-native/icons/pen-line';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Row, RowGroup, Sheet } from '@/ui';
import { ITEM_ICONS } from '../icons';
import { useAddHabit } from '../queries';
import { noteOf, textOf } from '../wording';
import { HabitForm } from './HabitForm';

const BLANK: Habit = { text: '', note: '', frequency: 'daily', preset: null };

interface AddHabitSheetProps {
  patientId: string;
  kind: HabitKind;
  /** What the plan has already, and so is not offered again. */
  current: readonly PlanItem[];
  onClose: () => void;
}

/** Offers the presets or a blank, and then the form. */
export function AddHabitSheet({ patientId, kind, current, onClose }: AddHabitSheetProps) {
  const { t } = useTranslation();
  const add = useAddHabit(patientId);
  const [id] = useState(randomUUID);
  const [start, setStart] = useState<Habit>();
  const title = t(`plan.habit.add.${kind}`);

  if (start) {
    const save = (habit: Habit) => add.mutate({ ...habit, id, kind }, { onSuccess: onClose });
    return <HabitForm title={title} initial={start} saving={add} onSave={save} onClose={onClose} />;
  }

  const offered = PRESETS.filter((preset) => preset.kind === kind)
    .filter(({ name }) => !current.some(({ preset }) => preset === name))
    .map(({ name, frequency }) => ({ ...BLANK, frequency, preset: name }));
  return (
    <Sheet title={title} onClose={onClose}>
      <RowGroup>
        <Row
          icon={PenLine}
          tone="muted"
          title={t('plan.habit.own')}
          onPress={() => setStart(BLANK)}
        />
        {offered.map((habit) => (
          <Row
            key={habit.preset}
            icon={ITEM_ICONS[kind]}
            title={textOf(t, habit)}
            detail={noteOf(t, habit)}
            onPress={() => setStart(habit)}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}
