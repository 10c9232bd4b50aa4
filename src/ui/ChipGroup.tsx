import { ScrollView, View } from 'react-native';
import { Chip } from './Chip';
import type { ChoiceProps, OptionValue } from './option';
import { useOptionScroll } from './use-option-scroll';
import { useWide } from './use-wide';

interface ChipGroupProps<Value extends OptionValue> extends ChoiceProps<Value> {
  /** On a phone, one line that scrolls to the edges of the page, in place of wrapping. */
  scroll?: boolean;
}

export function ChipGroup<Value extends OptionValue>(props: ChipGroupProps<Value>) {
  const { label, options, value, onChange, scroll = false } = props;
  const isScrollable = !useWide() && scroll;
  const { scrollViewRef, scrollToOption } = useOptionScroll();
  const chips = (
    <View
      role="radiogroup"
      aria-label={label}
      className={`flex-row gap-2 ${isScrollable ? 'px-gutter py-1' : 'flex-wrap'}`}
    >
      {options.map((option) => (
        <Chip
          key={option.value}
          label={option.label}
          icon={option.icon}
          badge={option.badge}
          selected={option.value === value}
          onPress={() => onChange(option.value)}
          onLayout={option.value === value ? scrollToOption : undefined}
        />
      ))}
    </View>
  );
  if (!isScrollable) return chips;
  return (
    <View className="-mx-gutter -my-1">
      <ScrollView
        ref={scrollViewRef}
        className="grow-0"
        horizontal
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
      >
        {chips}
      </ScrollView>
    </View>
  );
}
