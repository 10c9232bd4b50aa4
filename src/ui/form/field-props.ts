import type { Ref } from 'react';
import type { TextInput } from 'react-native';

/** What every field takes. `Field` supplies all of it but the label and the hint. */
export interface FieldProps<Value> {
  label: string;
  value: Value | null | undefined;
  onChange: (value: NoInfer<Value>) => void;
  onBlur?: () => void;
  hint?: string;
  error?: string;
  inputRef?: Ref<TextInput>;
}
