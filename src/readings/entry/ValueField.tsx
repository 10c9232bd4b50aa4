import {
  offScaleSide,
  takesDecimals,
  VALID_VALUES,
  vitalOf,
  type EntryValues,
  type ReadingType,
  type TypedEntry,
} from '@dilasa/core/readings';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/i18n/format';
import { useProblemText } from '@/i18n/problems';
import { NumberField } from '@/ui/form';
import { useVitalWording } from '../wording';

interface ValueFieldProps {
  control: Control<TypedEntry, unknown, EntryValues>;
  type: ReadingType;
  label: string;
  autoFocus: boolean;
  onSubmitEditing: () => void;
}

export function ValueField({ control, type, ...input }: ValueFieldProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const problemText = useProblemText();
  const { field, fieldState } = useController({
    control,
    name: type,
    // The systolic holds the error of a pair in the wrong order.
    rules: type === 'diastolic' ? { deps: 'systolic' } : undefined,
  });

  const vital = vitalOf(type);
  const unit = useVitalWording().unit(vital);
  const { min, max } = VALID_VALUES[type];
  const problem = fieldState.error?.message;
  const error = offScaleSide(problem)
    ? t('readings.entry.limits', { min: format.number(min), max: format.number(max), unit })
    : problemText(problem);
  const { ref, value, onChange, onBlur } = field;

  return (
    <NumberField
      // The halves of a blood pressure stand side by side, with no room for a unit.
      unit={vital === 'blood_pressure' ? undefined : unit}
      decimal={takesDecimals(type)}
      inputRef={ref}
      value={value}
      error={error}
      onChange={onChange}
      onBlur={onBlur}
      {...input}
    />
  );
}
