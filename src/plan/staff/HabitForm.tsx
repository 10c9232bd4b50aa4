import { frequencies, habitSchema, type Habit } from '@dilasa/core/plan';
import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ErrorBanner, Sheet } from '@/ui';
import { ChipField, Field, TextField, useSchemaForm } from '@/ui/form';
import { noteOf, textOf } from '../wording';

interface HabitFormProps extends PropsWithChildren {
  title: string;
  initial: Habit;
  saving: { isPending: boolean; error: unknown };
  onSave: (habit: Habit) => void;
  onClose: () => void;
}

export function HabitForm({ title, initial, saving, onSave, onClose, children }: HabitFormProps) {
  const { t } = useTranslation();
  const words = { text: textOf(t, initial), note: noteOf(t, initial) };
  const form = useSchemaForm(habitSchema, { ...words, frequency: initial.frequency });
  const { isDirty, dirtyFields } = form.formState;
  const preset = dirtyFields.text || dirtyFields.note ? null : initial.preset;
  const save = form.handleSubmit((habit) => onSave({ ...habit, preset }));
  const options = frequencies.map((value) => ({ value, label: t(`plan.frequencies.${value}`) }));

  return (
    <Sheet
      title={title}
      holdOpen={isDirty}
      onClose={onClose}
      footer={
        <>
          <ErrorBanner error={saving.error} />
          <Button label={t('common.save')} busy={saving.isPending} onPress={save} />
        </>
      }
    >
      <Field form={form} name="text">
        {(field) => (
          <TextField
            {...field}
            label={t('plan.habit.text')}
            hint={t(preset ? 'plan.habit.translated' : 'plan.habit.asWritten')}
          />
        )}
      </Field>
      <Field form={form} name="note">
        {(field) => <TextField {...field} label={t('plan.habit.note')} />}
      </Field>
      <Field form={form} name="frequency">
        {(field) => <ChipField {...field} label={t('plan.habit.frequency')} options={options} />}
      </Field>
      {children}
    </Sheet>
  );
}
