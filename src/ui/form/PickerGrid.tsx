import { View } from 'react-native';
import type { ChoiceProps, OptionValue } from '../option';
import { PickerCell } from './PickerCell';

const widths = { 3: 'w-[33.33%]', 5: 'w-1/5', 6: 'w-[16.66%]' };

interface PickerGridProps<Value extends OptionValue> extends ChoiceProps<Value> {
  columns: keyof typeof widths;
}

export function PickerGrid<Value extends OptionValue>(props: PickerGridProps<Value>) {
  const { label, options, value, onChange, columns } = props;
  return (
    <View
      role="radiogroup"
      aria-label={label}
      className="flex-row flex-wrap rounded-card border border-line bg-card p-1.5"
    >
      {options.map((option) => (
        <PickerCell
          key={option.value}
          label={option.label}
          selected={option.value === value}
          onPress={() => onChange(option.value)}
          className={widths[columns]}
        />
      ))}
    </View>
  );
}
