import { isInFuture } from '@dilasa/core/readings';
import { dayOf, elapsed, MINUTE, momentOn, shiftDay, type Moment } from '@dilasa/core/time';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useNow } from '@/api/clock';
import { Button, Sheet } from '@/ui';
import { DayField, TimeField, type TimeOfDay } from '@/ui/form';

const DAYS_OFFERED = 90;

function timeOf(moment: Moment): TimeOfDay {
  const minutes = Math.floor(elapsed(momentOn(dayOf(moment)), moment) / MINUTE);
  return { hour: Math.floor(minutes / 60), minute: minutes % 60 };
}

interface TakenAtSheetProps {
  initial: Moment;
  onPick: (takenAt: string | null) => void;
  onClose: () => void;
}

export function TakenAtSheet({ initial, onPick, onClose }: TakenAtSheetProps) {
  const { t } = useTranslation();
  const now = useNow();
  const [day, setDay] = useState(dayOf(initial));
  const [time, setTime] = useState(timeOf(initial));

  const today = dayOf(now);
  const takenAt = momentOn(day, time.hour, time.minute).toISOString();
  const isTooLate = isInFuture(takenAt, now);

  return (
    <Sheet
      title={t('readings.takenAt.question')}
      onClose={onClose}
      footer={
        <>
          <Button label={t('common.done')} disabled={isTooLate} onPress={() => onPick(takenAt)} />
          <Button
            variant="outline"
            label={t('readings.takenAt.useNow')}
            onPress={() => onPick(null)}
          />
        </>
      }
    >
      <DayField
        label={t('readings.takenAt.day')}
        min={shiftDay(today, -DAYS_OFFERED)}
        max={today}
        value={day}
        onChange={setDay}
      />
      <TimeField
        label={t('readings.takenAt.time')}
        value={time}
        onChange={setTime}
        error={isTooLate ? t('errors.field.in_future') : undefined}
      />
    </Sheet>
  );
}
