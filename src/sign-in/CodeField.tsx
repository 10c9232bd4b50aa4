import { SIGN_IN_CODE } from '@dilasa/core/auth';
import { useState } from 'react';
import { View } from 'react-native';
import { Text } from '@/ui';
import { FieldFrame } from '@/ui/form';
import { Input, type TypedFieldProps } from '@/ui/form/Input';
import { codeAfterEdit } from './typed-code';

const places = Array.from({ length: SIGN_IN_CODE.digits }, (_, place) => place);

/** A box for each digit, under one unseen input that takes typing, pasting and SMS autofill. */
export function CodeField({ value, onChange, ...input }: TypedFieldProps & { value: string }) {
  const [focused, setFocused] = useState(false);
  const resting = input.error ? 'border-2 border-critical' : 'border border-edge';

  return (
    <FieldFrame label={input.label} error={input.error}>
      <View>
        <View aria-hidden className="flex-row gap-2">
          {places.map((place) => (
            <View
              key={place}
              className={`h-16 flex-1 items-center justify-center rounded-tile bg-card ${focused && place === value.length ? 'border-2 border-accent' : resting}`}
            >
              <Text variant="value">{value[place]}</Text>
            </View>
          ))}
        </View>
        <Input
          autoFocus
          caretHidden
          inputMode="numeric"
          autoComplete="one-time-code"
          value={value}
          onChange={(typed) => onChange(codeAfterEdit(value, typed))}
          onFocusChange={setFocused}
          // iOS sends no touches to a wholly transparent view. The indent keeps the caret last.
          className="absolute inset-0 opacity-[0.02] web:-indent-96 web:opacity-0"
          {...input}
        />
      </View>
    </FieldFrame>
  );
}
