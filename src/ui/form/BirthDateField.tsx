import type { Day } from '@dilasa/core/time';
import Cake from 'lucide-react-native/icons/cake';
import { useFormat } from '@/i18n/format';
import { BirthDatePicker } from './BirthDatePicker';
import type { FieldProps } from './field-props';
import { SheetField } from './SheetField';

export function BirthDateField(field: FieldProps<Day>) {
  const format = useFormat();
  return (
    <SheetField {...field} icon={Cake} describe={format.fullDate}>
      {(pick) => <BirthDatePicker value={field.value} onChange={pick} />}
    </SheetField>
  );
}
