import {
  takesDecimals,
  vitalOf,
  type EntryValues,
  type ReadingType,
  type TypedEntry,
} from '@dilasa/core/readings';
import type { Ref } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { TextInput, TextInputProps } from 'react-native';
import { NumberField } from '@/ui/form';
import { useVitalWording } from '../wording';
import { useValueProblem } from './use-value-problem';

/** The systolic holds this problem, but it concerns both halves and is shown under both. */
export const WRONG_ORDER = 'systolic_not_above_diastolic';

interface ValueFieldProps extends Pick<
  TextInputProps,
  'autoFocus' | 'enterKeyHint' | 'onSubmitEditing'
> {
  control: Control<TypedEntry, unknown, EntryValues>;
  type: ReadingType;
  label?: string;
  inputRef?: Ref<TextInput>;
}

export function ValueField({ control, type, label, ...input }: ValueFieldProps) {
  const { t } = useTranslation();
  const wording = useVitalWording();
  // The form gets no ref: focusing a refused field would raise the keyboard over the help offered.
  const { field, fieldState } = useController({
    control,
    name: type,
    rules: type === 'diastolic' ? { deps: 'systolic' } : undefined,
  });

  const vital = vitalOf(type);
  const unit = wording.unit(vital);
  const problem = fieldState.error?.message;
  const error = useValueProblem(type, problem);

  return (
    <NumberField
      label={label ?? t(`readings.entry.fields.${type}`)}
      // The halves of a blood pressure stand side by side, with no room for a unit.
      unit={vital === 'blood_pressure' ? undefined : unit}
      decimal={takesDecimals(type)}
      enterKeyHint="done"
      value={field.value}
      error={problem === WRONG_ORDER ? undefined : error}
      onChange={field.onChange}
      onBlur={field.onBlur}
      {...input}
    />
  );
}
