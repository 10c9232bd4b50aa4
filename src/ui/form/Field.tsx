import type { ReactNode } from 'react';
import {
  useController,
  type Control,
  type FieldPath,
  type FieldPathValue,
  type FieldValues,
  type RefCallBack,
} from 'react-hook-form';
import { useProblemText } from '@/i18n/problems';

interface BoundField<Value> {
  value: Value;
  onChange: (value: Value) => void;
  onBlur: () => void;
  error: string | undefined;
  inputRef: RefCallBack;
}

interface FieldBinding<Typed extends FieldValues, Name extends FieldPath<Typed>, Clean> {
  form: { control: Control<Typed, unknown, Clean> };
  name: Name;
  children: (field: BoundField<FieldPathValue<Typed, Name>>) => ReactNode;
}

/** Binds any control to one value of a form, and words its problem in the user's language. */
export function Field<Typed extends FieldValues, Name extends FieldPath<Typed>, Clean>({
  form,
  name,
  children,
}: FieldBinding<Typed, Name, Clean>) {
  const problemText = useProblemText();
  const { field, fieldState } = useController({ control: form.control, name });
  const { value, onChange, onBlur, ref: inputRef } = field;
  const error = problemText(fieldState.error?.message);
  return children({ value, onChange, onBlur, inputRef, error });
}
