import type { Day } from '@dilasa/core/time';
import { View } from 'react-native';
import { useFormat } from '@/i18n/format';
import { Tappable } from '../Tappable';
import { Text } from '../Text';

interface WeekStripDayProps {
  day: Day;
  count: number | undefined;
  describeCount: (count: number) => string;
  selected: boolean;
  isToday: boolean;
  disabled: boolean;
  onPress: () => void;
}

export function WeekStripDay(props: WeekStripDayProps) {
  const { day, count, describeCount, selected, isToday, ...control } = props;
  const format = useFormat();
  return (
    <Tappable
      role="radio"
      aria-label={format.weekdayDate(day) + (count ? `, ${describeCount(count)}` : '')}
      aria-checked={selected}
      className={`flex-1 items-center rounded-2xl border py-1.5 ${selected ? 'bg-ink' : 'bg-transparent'} ${isToday ? 'border-accent' : 'border-transparent'} ${control.disabled ? 'opacity-30' : ''}`}
      {...control}
    >
      <Text variant="caption" tone={selected ? 'onInk' : 'muted'} allowFontScaling={false}>
        {format.weekday(day)}
      </Text>
      <Text variant="strong" tone={selected ? 'onInk' : 'ink'} maxFontSizeMultiplier={1.3}>
        {Number(day.slice(8))}
      </Text>
      <View
        className={`mt-0.5 h-[22px] min-w-[26px] items-center justify-center rounded-full px-1 ${count ? 'bg-accent-wash' : 'bg-transparent'}`}
      >
        <Text variant="tag" tone="accent" allowFontScaling={false}>
          {count || ''}
        </Text>
      </View>
    </Tappable>
  );
}
