import { useState } from 'react';
import { View } from 'react-native';
import { Text } from '../Text';
import { boxClass, FieldFrame } from './FieldFrame';
import { Input, type TypedFieldProps } from './Input';

type TextFieldProps = TypedFieldProps & {
  /** Fixed text before what is typed, such as a country code. */
  prefix?: string;
  unit?: string;
};

export function TextField({ hint, prefix, unit, ...input }: TextFieldProps) {
  const [focused, setFocused] = useState(false);
  return (
    <FieldFrame label={input.label} hint={hint} error={input.error}>
      <View
        className={`flex-row items-center gap-2 rounded-tile ${boxClass(input.error, focused)}`}
      >
        {prefix ? <Text variant="strong">{prefix}</Text> : null}
        <Input
          onFocusChange={setFocused}
          textAlignVertical={input.multiline ? 'top' : 'center'}
          className={`flex-1 py-3 ${input.multiline ? 'min-h-24' : 'min-h-[52px]'}`}
          {...input}
        />
        {unit ? <Text variant="detail">{unit}</Text> : null}
      </View>
    </FieldFrame>
  );
}
