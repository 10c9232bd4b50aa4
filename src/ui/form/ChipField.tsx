import { ChipGroup } from '../ChipGroup';
import type { Option, OptionValue } from '../option';
import type { FieldProps } from './field-props';
import { FieldFrame } from './FieldFrame';

interface ChipFieldProps<Value extends OptionValue> extends FieldProps<Value> {
  options: readonly Option<Value>[];
}

/** A field with so few options that all stay in view. */
export function ChipField<Value extends OptionValue>(props: ChipFieldProps<Value>) {
  const { label, hint, error, options, value, onChange } = props;
  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <ChipGroup label={label} options={options} value={value} onChange={onChange} />
    </FieldFrame>
  );
}
