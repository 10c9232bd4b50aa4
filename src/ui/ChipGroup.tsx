import { ScrollView, View } from 'react-native';
import { Chip } from './Chip';
import type { ChoiceProps, OptionValue } from './option';

interface ChipGroupProps<Value extends OptionValue> extends ChoiceProps<Value> {
  /** One line that scrolls to the edges of the page, in place of wrapping. */
  scroll?: boolean;
}

export function ChipGroup<Value extends OptionValue>(props: ChipGroupProps<Value>) {
  const { label, options, value, onChange, scroll = false } = props;
  const chips = (
    <View
      role="radiogroup"
      aria-label={label}
      className={`flex-row gap-2 ${scroll ? 'px-gutter py-1' : 'flex-wrap'}`}
    >
      {options.map((option) => (
        <Chip
          key={option.value}
          label={option.label}
          icon={option.icon}
          badge={option.badge}
          selected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
  if (!scroll) return chips;
  return (
    <View className="-mx-gutter -my-1">
      <ScrollView className="grow-0" horizontal showsHorizontalScrollIndicator={false}>
        {chips}
      </ScrollView>
    </View>
  );
}
