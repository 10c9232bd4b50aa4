import Clock from 'lucide-react-native/icons/clock';
import type { FieldProps } from './field-props';
import { SheetField } from './SheetField';
import { TimePicker, useTimeText, type TimeOfDay } from './TimePicker';

export function TimeField(field: FieldProps<TimeOfDay>) {
  return (
    <SheetField {...field} icon={Clock} describe={useTimeText()}>
      {(pick) => <TimePicker value={field.value} onChange={pick} />}
    </SheetField>
  );
}
