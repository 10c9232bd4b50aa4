import { useState } from 'react';
import { View } from 'react-native';
import { Text } from '../Text';
import { FieldError } from './FieldError';
import { boxClass } from './FieldFrame';
import { Input, type TypedFieldProps } from './Input';

type NumberFieldProps = TypedFieldProps & { unit?: string; decimal?: boolean };

/** A number in large digits. It holds the text as typed, for core's `typedNumber` to read. */
export function NumberField({ hint, unit, decimal = false, ...input }: NumberFieldProps) {
  const [focused, setFocused] = useState(false);
  return (
    <View className="gap-1.5">
      <View className={`rounded-card ${boxClass(input.error, focused)}`}>
        <Text variant="detail" className="pt-3">
          {input.label}
        </Text>
        {/* The input reaches up over the label, so that a tap anywhere on the card starts typing. */}
        <View className="-mt-8 flex-row items-end gap-2">
          <Input
            variant="hero"
            inputMode={decimal ? 'decimal' : 'numeric'}
            autoComplete="off"
            onFocusChange={setFocused}
            className="flex-1 pb-2 pt-8"
            {...input}
          />
          {unit ? (
            <Text variant="detail" className="pb-4">
              {unit}
            </Text>
          ) : null}
        </View>
      </View>
      <FieldError error={input.error} />
      {hint && !input.error ? <Text variant="detail">{hint}</Text> : null}
    </View>
  );
}
