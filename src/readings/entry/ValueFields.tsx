import type { DeviceKind } from '@dilasa/core/devices';
import { ENTRY_FIELDS, type EntryValues, type TypedEntry } from '@dilasa/core/readings';
import { useRef } from 'react';
import { useFormState, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import { Grid } from '@/ui';
import { FieldError } from '@/ui/form';
import { ValueField, WRONG_ORDER } from './ValueField';

interface ValueFieldsProps {
  control: Control<TypedEntry, unknown, EntryValues>;
  kind: DeviceKind;
  /** Leaves out the pulse that the device also shows. */
  requiredOnly?: boolean;
  onSubmit: () => void;
}

export function ValueFields({ control, kind, requiredOnly = false, onSubmit }: ValueFieldsProps) {
  const { t } = useTranslation();
  const { errors } = useFormState({ control });
  const secondInput = useRef<TextInput>(null);
  const { required, optional } = ENTRY_FIELDS[kind];
  const [first, second] = required;

  return (
    <>
      <Grid columns={second ? 2 : 1}>
        <ValueField
          autoFocus
          control={control}
          type={first}
          enterKeyHint={second ? 'next' : 'done'}
          onSubmitEditing={second ? () => secondInput.current?.focus() : onSubmit}
        />
        {second && (
          <ValueField
            control={control}
            type={second}
            inputRef={secondInput}
            onSubmitEditing={onSubmit}
          />
        )}
      </Grid>
      {errors.systolic?.message === WRONG_ORDER && (
        <FieldError error={t(`errors.field.${WRONG_ORDER}`)} />
      )}
      {!requiredOnly &&
        optional.map((type) => (
          <ValueField
            key={type}
            control={control}
            type={type}
            label={t('readings.entry.optionalPulse')}
            onSubmitEditing={onSubmit}
          />
        ))}
    </>
  );
}
