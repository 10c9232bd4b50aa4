import { parseNumber } from '@dilasa/core/input';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '../IconButton';
import { Text } from '../Text';
import type { FieldProps } from './field-props';
import { FieldError } from './FieldError';
import { boxClass } from './FieldFrame';
import { Input } from './Input';

interface StepperFieldProps extends Omit<FieldProps<string>, 'hint'> {
  min: number;
  max: number;
  /** Distinguishes fields that share a `label`. */
  accessibilityLabel: string;
}

/** An integer input with decrement and increment buttons. Parse `value` with core's `typedNumber`. */
export function StepperField(props: StepperFieldProps) {
  const { label, accessibilityLabel: name, min, max, ...input } = props;
  const { t } = useTranslation();
  const [focused, setFocused] = useState(false);
  const count = parseNumber(input.value ?? '', 'whole');

  function adjustCount(delta: number) {
    const nextCount = typeof count === 'number' ? count + delta : min;
    input.onChange(String(Math.min(max, Math.max(min, nextCount))));
  }

  return (
    <View className="gap-1.5">
      <View className="flex-row flex-wrap items-center justify-between gap-y-1.5">
        <Text variant="label">{label}</Text>
        <View className="flex-row items-center gap-1.5">
          <IconButton
            icon={Minus}
            label={t('ui.decrement', { name })}
            onPress={() => adjustCount(-1)}
          />
          <View className={`w-[68px] rounded-tile ${boxClass(input.error, focused)}`}>
            <Input
              label={name}
              variant="strong"
              inputMode="numeric"
              autoComplete="off"
              selectTextOnFocus
              onFocusChange={setFocused}
              className="-mx-3 min-h-11 text-center"
              {...input}
            />
          </View>
          <IconButton
            icon={Plus}
            label={t('ui.increment', { name })}
            onPress={() => adjustCount(1)}
          />
        </View>
      </View>
      <FieldError error={input.error} />
    </View>
  );
}
