import type { DeviceKind } from '@dilasa/core/devices';
import {
  ENTRY_FIELDS,
  type EntryValues,
  type ReadingType,
  type TypedEntry,
} from '@dilasa/core/readings';
import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Grid } from '@/ui';
import { ValueField } from './ValueField';

interface ValueFieldsProps {
  form: UseFormReturn<TypedEntry, unknown, EntryValues>;
  kind: DeviceKind;
  onSubmit: () => void;
}

export function ValueFields({ form, kind, onSubmit }: ValueFieldsProps) {
  const { t } = useTranslation();
  const { required, optional } = ENTRY_FIELDS[kind];
  const moveOnTo = (next: ReadingType | undefined) => (next ? form.setFocus(next) : onSubmit());

  return (
    <>
      <Grid columns={required.length > 1 ? 2 : 1}>
        {required.map((type, index) => (
          <ValueField
            key={type}
            control={form.control}
            type={type}
            label={t(`readings.entry.fields.${type}`)}
            autoFocus={index === 0}
            onSubmitEditing={() => moveOnTo(required[index + 1])}
          />
        ))}
      </Grid>
      {optional.map((type) => (
        <ValueField
          key={type}
          control={form.control}
          type={type}
          label={t('readings.entry.optionalPulse')}
          autoFocus={false}
          onSubmitEditing={onSubmit}
        />
      ))}
    </>
  );
}
