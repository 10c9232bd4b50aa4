import { mayBeBlank, type Bound, type RangeChange, type TypedRanges } from '@dilasa/core/ranges';
import { takesDecimals, vitalOf, type ReadingType } from '@dilasa/core/readings';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useValueProblem } from '@/readings/entry/use-value-problem';
import { useVitalWording } from '@/readings/wording';
import { TextField } from '@/ui/form';

interface BoundFieldProps {
  control: Control<TypedRanges, unknown, RangeChange>;
  type: ReadingType;
  bound: Bound;
  onSubmit: () => void;
}

export function BoundField({ control, type, bound, onSubmit }: BoundFieldProps) {
  const { t } = useTranslation();
  const wording = useVitalWording();
  const { field, fieldState } = useController({ control, name: `${type}.${bound}` });
  const { value, onChange, onBlur, ref: inputRef } = field;
  const half = type === 'systolic' || type === 'diastolic' ? type : 'single';

  return (
    <TextField
      label={t(`ranges.fields.${half}.${bound}`)}
      unit={type === 'steps' ? undefined : wording.unit(vitalOf(type))}
      placeholder={mayBeBlank(type, bound) ? t('ranges.noLimit') : undefined}
      inputMode={takesDecimals(type) ? 'decimal' : 'numeric'}
      autoComplete="off"
      error={useValueProblem(type, fieldState.error?.message)}
      onSubmitEditing={() => onSubmit()}
      {...{ value, onChange, onBlur, inputRef }}
    />
  );
}
