import { isInFuture } from '@dilasa/core/readings';
import { dayOf, getTimeOfDay, momentOn, shiftDay, type Moment } from '@dilasa/core/time';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useNow } from '@/api/clock';
import { useFormat } from '@/i18n/format';
import { Button, ChipGroup, Sheet } from '@/ui';
import { FieldFrame, TimeField } from '@/ui/form';

const DAYS_OFFERED = 7;

interface TakenAtSheetProps {
  initial: Moment;
  onPick: (takenAt: string | null) => void;
  onClose: () => void;
}

export function TakenAtSheet({ initial, onPick, onClose }: TakenAtSheetProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const now = useNow();
  const [day, setDay] = useState(dayOf(initial));
  const [time, setTime] = useState(getTimeOfDay(initial));

  const days = Array.from({ length: DAYS_OFFERED }, (_, back) => shiftDay(dayOf(now), -back));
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
      <FieldFrame label={t('readings.takenAt.day')}>
        <ChipGroup
          label={t('readings.takenAt.day')}
          options={days.map((value) => ({ value, label: format.day(value, now) }))}
          value={day}
          onChange={setDay}
        />
      </FieldFrame>
      <TimeField
        label={t('readings.takenAt.time')}
        value={time}
        onChange={setTime}
        error={isTooLate ? t('errors.field.in_future') : undefined}
      />
    </Sheet>
  );
}
