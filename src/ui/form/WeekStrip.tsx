import { shiftDay, weekOf, type Day } from '@dilasa/core/time';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useToday } from '@/api/clock';
import { useFormat } from '@/i18n/format';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { Tappable } from '../Tappable';
import { Text } from '../Text';
import { Calendar, type DayLimits } from './Calendar';
import { CalendarCard } from './CalendarCard';
import { monthOf, yearOf } from './months';
import { WeekStripDay } from './WeekStripDay';

interface WeekStripProps extends DayLimits {
  value: Day;
  onChange: (day: Day) => void;
  /** The number under a day, once it is known. */
  countOn: (day: Day) => number | undefined;
  /** That number in words, for screen readers. */
  describeCount: (count: number) => string;
}

/** The week of the chosen day, with a count under each day. Its title opens the whole month. */
export function WeekStrip({ value, onChange, countOn, describeCount, min, max }: WeekStripProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const [showsMonth, setShowsMonth] = useState(false);
  const week = weekOf(value);
  const month = `${format.month(value)} ${yearOf(monthOf(value))}`;

  function nearestAllowed(day: Day) {
    if (min && day < min) return min;
    return max && day > max ? max : day;
  }

  function turn(days: number) {
    const day = nearestAllowed(shiftDay(value, days));
    return { disabled: week.includes(day), onPress: () => onChange(day) };
  }

  function pickFromMonth(day: Day) {
    setShowsMonth(false);
    onChange(day);
  }

  if (showsMonth) return <Calendar value={value} min={min} max={max} onChange={pickFromMonth} />;
  return (
    <CalendarCard>
      <View className="flex-row items-center">
        <IconButton variant="plain" icon={ChevronLeft} label={t('ui.previousWeek')} {...turn(-7)} />
        <Tappable
          aria-label={t('ui.showMonth', { month })}
          onPress={() => setShowsMonth(true)}
          className="min-h-12 flex-1 flex-row items-center justify-center gap-1 rounded-tile"
        >
          <Text variant="strong" className="shrink">
            {month}
          </Text>
          <Icon icon={ChevronDown} tone="muted" size={18} />
        </Tappable>
        <IconButton variant="plain" icon={ChevronRight} label={t('ui.nextWeek')} {...turn(7)} />
      </View>
      <View role="radiogroup" aria-label={month} className="flex-row">
        {week.map((day) => (
          <WeekStripDay
            key={day}
            day={day}
            count={countOn(day)}
            describeCount={describeCount}
            selected={day === value}
            isToday={day === today}
            disabled={nearestAllowed(day) !== day}
            onPress={() => onChange(day)}
          />
        ))}
      </View>
    </CalendarCard>
  );
}
