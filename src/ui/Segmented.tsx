import { View } from 'react-native';
import { Badge } from './Badge';
import type { ChoiceProps, OptionValue } from './option';
import { ScrollableTabs } from './ScrollableTabs';
import { Tappable } from './Tappable';
import { Text } from './Text';
import { useLargeText } from './use-large-text';
import { useOptionScroll } from './use-option-scroll';
import { useWide } from './use-wide';

/**
 * Switches between views of one thing. Labels that do not fit scroll on a phone. They wrap with
 * large text, and on a wide window, since a mouse wheel does not scroll horizontally.
 */
export function Segmented<Value extends OptionValue>(props: ChoiceProps<Value>) {
  const { label, options, value, onChange } = props;
  const isWide = useWide();
  const isLargeText = useLargeText();
  const shouldWrap = isWide || isLargeText;
  const { scrollViewRef, scrollToOption } = useOptionScroll();

  const tabs = (
    <View
      role="tablist"
      aria-label={label}
      className={`grow flex-row px-1 ${shouldWrap ? 'flex-wrap' : ''}`}
    >
      {options.map((option) => {
        const selected = option.value === value;
        return (
          <Tappable
            key={option.value}
            role="tab"
            aria-selected={selected}
            onPress={() => onChange(option.value)}
            onLayout={selected ? scrollToOption : undefined}
            className="min-w-12 grow rounded-full py-1 web:focus-visible:-outline-offset-2"
          >
            <View
              className={`min-h-10 flex-row items-center justify-center gap-1.5 rounded-full px-3 ${selected ? 'bg-ink' : 'bg-card'}`}
            >
              <Text variant="label" tone={selected ? 'onInk' : 'ink'}>
                {option.label}
              </Text>
              <Badge count={option.badge} />
            </View>
          </Tappable>
        );
      })}
    </View>
  );

  return (
    <View className="overflow-hidden rounded-sheet border border-line bg-card">
      {shouldWrap ? tabs : <ScrollableTabs scrollViewRef={scrollViewRef}>{tabs}</ScrollableTabs>}
    </View>
  );
}
