import type { Day } from '@dilasa/core/time';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useFormat } from '@/i18n/format';
import { Calendar, type DayLimits } from './Calendar';
import type { FieldProps } from './field-props';
import { SheetField } from './SheetField';

/** A day near today. For a distant one, see `BirthDateField`. */
export function DayField({ min, max, ...field }: FieldProps<Day> & DayLimits) {
  const format = useFormat();
  return (
    <SheetField {...field} icon={CalendarDays} describe={format.fullDate}>
      {(pick) => <Calendar value={field.value} onChange={pick} min={min} max={max} />}
    </SheetField>
  );
}
