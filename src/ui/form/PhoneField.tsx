import { toAsciiDigits } from '@dilasa/core/input';
import { useMaskedInputProps } from 'react-native-mask-input';
import type { TypedFieldProps } from './Input';
import { namesCountry, phoneMask } from './phone-mask';
import { TextField } from './TextField';

/** A phone number, Indian unless it names another country, for core's `phoneInput` to read. */
export function PhoneField({ value, onChange, ...field }: TypedFieldProps) {
  const masked = useMaskedInputProps({
    value: value ?? '',
    mask: phoneMask,
    onChangeText: (spaced) => onChange(spaced),
  });
  return (
    <TextField
      inputMode="tel"
      autoComplete="off"
      prefix={namesCountry(masked.value) ? undefined : '+91'}
      value={masked.value}
      onChange={(typed) => masked.onChangeText(toAsciiDigits(typed))}
      {...field}
    />
  );
}
