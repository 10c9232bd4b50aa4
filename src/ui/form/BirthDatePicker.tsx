import { dayOf, type Day } from '@dilasa/core/time';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { serverNow } from '@/api/clock';
import { useFormat } from '@/i18n/format';
import { TextLink } from '../TextLink';
import { Calendar } from './Calendar';
import type { FieldProps } from './field-props';
import { firstDayOf, monthOf, monthsOf, yearOf, type Month } from './months';
import { PickerGrid } from './PickerGrid';

const YEARS_OFFERED = 115;

/** Year, then month, then day: three taps to any birthday. */
export function BirthDatePicker({ value, onChange }: Pick<FieldProps<Day>, 'value' | 'onChange'>) {
  const { t } = useTranslation();
  const format = useFormat();
  const [today] = useState(() => dayOf(serverNow()));
  const [year, setYear] = useState<number>();
  const [month, setMonth] = useState<Month>();

  if (year === undefined) {
    const years = Array.from({ length: YEARS_OFFERED }, (_, age) => yearOf(today) - age);
    return (
      <PickerGrid
        label={t('ui.year')}
        columns={5}
        options={years.map((option) => ({ value: option, label: String(option) }))}
        value={value ? yearOf(value) : undefined}
        onChange={setYear}
      />
    );
  }

  const months = monthsOf(year).filter((option) => option <= monthOf(today));
  const startAgain = () => {
    setYear(undefined);
    setMonth(undefined);
  };

  return (
    <>
      <TextLink icon={ChevronLeft} label={t('ui.changeYear', { year })} onPress={startAgain} />
      {month ? (
        <Calendar value={value} onChange={onChange} opensOn={month} max={today} />
      ) : (
        <PickerGrid
          label={t('ui.month')}
          columns={3}
          options={months.map((option) => ({
            value: option,
            label: format.month(firstDayOf(option)),
          }))}
          value={value && monthOf(value)}
          onChange={setMonth}
        />
      )}
    </>
  );
}
