import { ScrollView, View } from 'react-native';
import { Badge } from './Badge';
import type { ChoiceProps, OptionValue } from './option';
import { Tappable } from './Tappable';
import { Text } from './Text';

/** Switches between views of one thing. It scrolls sideways when its labels do not fit. */
export function Segmented<Value extends OptionValue>(props: ChoiceProps<Value>) {
  const { label, options, value, onChange } = props;
  return (
    <View className="overflow-hidden rounded-full border border-line bg-card">
      <ScrollView
        className="grow-0"
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerClassName="grow"
      >
        <View role="tablist" aria-label={label} className="grow flex-row px-1">
          {options.map((option) => {
            const selected = option.value === value;
            return (
              <Tappable
                key={option.value}
                role="tab"
                aria-selected={selected}
                onPress={() => onChange(option.value)}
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
      </ScrollView>
    </View>
  );
}
