import { dayOf, type Day } from '@dilasa/core/time';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { serverNow } from '@/api/clock';
import { useFormat } from '@/i18n/format';
import { IconButton } from '../IconButton';
import { Text } from '../Text';
import { CalendarCard } from './CalendarCard';
import { firstDayOf, monthOf, nextMonth, previousMonth, weeksOf, yearOf } from './months';
import type { Month } from './months';
import { PickerCell } from './PickerCell';

export interface DayLimits {
  min?: Day;
  max?: Day;
}

interface CalendarProps extends DayLimits {
  value: Day | null | undefined;
  onChange: (day: Day) => void;
  opensOn?: Month;
}

const FIRST_DAY = '1900-01-01';
const LAST_DAY = '2999-12-31';

/** A month of the programme's days, with weeks from Monday. */
export function Calendar({
  value,
  onChange,
  opensOn,
  min = FIRST_DAY,
  max = LAST_DAY,
}: CalendarProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const [today] = useState(() => dayOf(serverNow()));
  const nearestAllowed = today < min ? min : today > max ? max : today;
  const [month, setMonth] = useState(opensOn ?? monthOf(value || nearestAllowed));
  const weeks = weeksOf(month);

  return (
    <CalendarCard>
      <View className="flex-row items-center">
        <IconButton
          variant="plain"
          icon={ChevronLeft}
          label={t('ui.previousMonth')}
          disabled={month <= monthOf(min)}
          onPress={() => setMonth(previousMonth)}
        />
        <Text variant="strong" aria-live="polite" className="flex-1 text-center">
          {format.month(firstDayOf(month))} {yearOf(month)}
        </Text>
        <IconButton
          variant="plain"
          icon={ChevronRight}
          label={t('ui.nextMonth')}
          disabled={month >= monthOf(max)}
          onPress={() => setMonth(nextMonth)}
        />
      </View>
      <View aria-hidden className="flex-row py-1">
        {weeks[0]?.map((day) => (
          <Text key={day} variant="caption" allowFontScaling={false} className="flex-1 text-center">
            {format.weekday(day)}
          </Text>
        ))}
      </View>
      {weeks.map((week) => (
        <View key={week[0]} className="min-h-12 flex-row">
          {week.map((day) => (
            <View key={day} className="flex-1">
              {monthOf(day) === month && (
                <PickerCell
                  label={String(Number(day.slice(8)))}
                  accessibilityLabel={format.fullDate(day)}
                  selected={day === value}
                  marked={day === today}
                  disabled={day < min || day > max}
                  onPress={() => onChange(day)}
                  className="w-full"
                />
              )}
            </View>
          ))}
        </View>
      ))}
    </CalendarCard>
  );
}
