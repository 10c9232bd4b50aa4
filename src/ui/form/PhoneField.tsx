import type { TypedFieldProps } from './Input';
import { maskPhone, namesCountry } from './phone-mask';
import { TextField } from './TextField';

/** A phone number, Indian unless it names another country, for core's `phoneInput` to read. */
export function PhoneField({ value, onChange, onBlur, ...field }: TypedFieldProps) {
  const text = value ?? '';
  return (
    <TextField
      inputMode="tel"
      autoComplete="off"
      prefix={namesCountry(text) ? undefined : '+91'}
      value={text}
      // Respacing sends the caret to the end, so a correction further back waits for the blur.
      onChange={(typed) => onChange(typed.startsWith(text) ? maskPhone(typed) : typed)}
      onBlur={() => {
        if (maskPhone(text) !== text) onChange(maskPhone(text));
        onBlur?.();
      }}
      {...field}
    />
  );
}
