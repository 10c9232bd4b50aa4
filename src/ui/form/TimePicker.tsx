import { momentOn } from '@dilasa/core/time';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/i18n/format';
import { Button } from '../Button';
import { Segmented } from '../Segmented';
import { Text } from '../Text';
import type { FieldProps } from './field-props';
import { FieldFrame } from './FieldFrame';
import { PickerGrid } from './PickerGrid';

/** A time on the programme's clocks, with hours from 0 to 23. */
export interface TimeOfDay {
  hour: number;
  minute: number;
}

const NOON = 12;
const ANY_DAY = '2000-01-01';
const dial = Array.from({ length: 12 }, (_, index) => index);
const hours = dial.map((hour) => ({ value: hour, label: String(hour || NOON) }));
const minutes = dial.map((step) => ({ value: step * 5, label: String(step * 5).padStart(2, '0') }));

export function useTimeText() {
  const format = useFormat();
  return ({ hour, minute }: TimeOfDay) => format.time(momentOn(ANY_DAY, hour, minute));
}

export function TimePicker({ value, onChange }: Pick<FieldProps<TimeOfDay>, 'value' | 'onChange'>) {
  const { t } = useTranslation();
  const timeText = useTimeText();
  const [time, setTime] = useState(value ?? { hour: 10, minute: 0 });
  const half: number = time.hour < NOON ? 0 : NOON;

  return (
    <>
      <Text variant="hero" aria-live="polite" className="text-center">
        {timeText(time)}
      </Text>
      <Segmented
        label={t('ui.halfOfDay')}
        options={[
          { value: 0, label: t('ui.beforeNoon') },
          { value: NOON, label: t('ui.afterNoon') },
        ]}
        value={half}
        onChange={(start) => setTime({ ...time, hour: start + (time.hour % NOON) })}
      />
      <FieldFrame label={t('ui.hour')}>
        <PickerGrid
          label={t('ui.hour')}
          columns={6}
          options={hours}
          value={time.hour % NOON}
          onChange={(hour) => setTime({ ...time, hour: half + hour })}
        />
      </FieldFrame>
      <FieldFrame label={t('ui.minute')}>
        <PickerGrid
          label={t('ui.minute')}
          columns={6}
          options={minutes}
          value={time.minute}
          onChange={(minute) => setTime({ ...time, minute })}
        />
      </FieldFrame>
      <Button label={t('common.done')} onPress={() => onChange(time)} />
    </>
  );
}
