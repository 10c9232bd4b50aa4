import { lastBookableDay, type SlotSearch } from '@dilasa/core/appointments';
import type { Day } from '@dilasa/core/time';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useToday } from '@/api/clock';
import { Card, QueryView, RowGroup, Switch, Text } from '@/ui';
import { WeekStrip } from '@/ui/form';
import { useFreeSlots } from '../queries';
import { SlotGrid } from './SlotGrid';

interface SlotPickerProps {
  search: Omit<SlotSearch, 'weekOf'>;
  day: Day;
  onDayChange: (day: Day) => void;
  /** The chosen start, or an empty string. */
  value: string;
  onChange: (startAt: string) => void;
}

/** A calendar of the times at which both the patient and the host are free. */
export function SlotPicker({ search, day, onDayChange, value, onChange }: SlotPickerProps) {
  const { t } = useTranslation();
  const today = useToday();
  const [showsOffHours, setShowsOffHours] = useState(false);
  const query = useFreeSlots(search, day);

  const freeOn = (date: Day) =>
    (query.data?.byDay[date] ?? []).filter(
      ({ startAt, isUsualHour }) => isUsualHour || showsOffHours || startAt === value,
    );
  const startTimes = freeOn(day).map(({ startAt }) => startAt);

  return (
    <>
      <Text variant="label" className="-mb-1.5">
        {t('appointments.booking.time')}
      </Text>
      <WeekStrip
        value={day}
        onChange={onDayChange}
        min={today}
        max={lastBookableDay(today)}
        countOn={(date) => freeOn(date).length}
        describeCount={(count) => t('appointments.booking.free', { count })}
      />
      <QueryView query={query}>
        {() =>
          startTimes.length > 0 ? (
            <SlotGrid startTimes={startTimes} value={value} onChange={onChange} />
          ) : (
            <Card>
              <Text tone="muted">{t('appointments.booking.noneFree')}</Text>
            </Card>
          )
        }
      </QueryView>
      <RowGroup>
        <Switch
          label={t('appointments.booking.offHours')}
          value={showsOffHours}
          onChange={setShowsOffHours}
        />
      </RowGroup>
    </>
  );
}
