import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { partOfDay, useFormat } from '@/i18n/format';
import { Text } from '@/ui';
import { PickerCell } from '@/ui/form/PickerCell';

interface SlotGridProps {
  /** ISO instants in ascending order. */
  startTimes: string[];
  value: string;
  onChange: (startAt: string) => void;
}

/** A day's free start times, with a heading for each part of the day. */
export function SlotGrid({ startTimes, value, onChange }: SlotGridProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const dayParts = startTimes.map(partOfDay);

  return (
    <View
      role="radiogroup"
      aria-label={t('appointments.booking.time')}
      className="flex-row flex-wrap rounded-card border border-line bg-card p-1.5"
    >
      {startTimes.map((startAt, index) => (
        <Fragment key={startAt}>
          {dayParts[index] !== dayParts[index - 1] && (
            <Text variant="eyebrow" className="w-full px-2.5 pb-1 pt-2.5">
              {t(`appointments.booking.dayParts.${partOfDay(startAt)}`)}
            </Text>
          )}
          <PickerCell
            label={format.timeWithoutPeriod(startAt)}
            accessibilityLabel={format.time(startAt)}
            selected={startAt === value}
            onPress={() => onChange(startAt)}
            className="w-1/4"
          />
        </Fragment>
      ))}
    </View>
  );
}
