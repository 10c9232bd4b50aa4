import type { DeviceKind } from '@dilasa/core/devices';
import {
  ENTRY_FIELDS,
  entrySchema,
  offScaleSide,
  parseValidVitals,
  vitalOf,
  type EntryValues,
  type TypedEntry,
} from '@dilasa/core/readings';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { useOutbox } from '@/outbox/hooks';
import { useSchemaForm } from '@/ui/form';
import { offScaleKind, sittingKind, type OffScale } from '../outbox-kinds';
import type { OffScaleItems } from '../result/OffScaleResult';
import { newSitting } from '../sitting';

interface ValuesFormOptions {
  kind: DeviceKind;
  /** What the fields hold at first. */
  typed: TypedEntry;
  /** Null for just now. */
  takenAt: string | null;
  onValid: (values: EntryValues) => void;
}

/** The numbers of one device, and the report to send when it really is off its scale. */
export function useValuesForm({ kind, typed: initial, takenAt, onValid }: ValuesFormOptions) {
  const outbox = useOutbox();
  const form = useSchemaForm(entrySchema(kind), initial);
  const typed = useWatch({ control: form.control });
  const [submitted, setSubmitted] = useState<TypedEntry>({});

  const { required, optional } = ENTRY_FIELDS[kind];
  const offScaleFields = [...required, ...optional].flatMap((type): OffScale[] => {
    const direction = offScaleSide(form.formState.errors[type]?.message);
    // On the way to 170, a half-typed 17 is no emergency.
    const isMeant = typed[type] === submitted[type];
    return direction && isMeant ? [{ vital: vitalOf(type), direction }] : [];
  });

  // Both halves of a blood pressure make one report.
  const [offScale] = offScaleFields;
  const otherOffScale = offScaleFields.find(({ vital }) => vital !== offScale?.vital);

  /** Also queues the form's other vital: as a report if it is off scale too, or else as a reading. */
  async function queueReport(confirmed: OffScale): Promise<OffScaleItems> {
    const time = takenAt ? { at: takenAt } : undefined;
    const reportItem = await outbox.add(offScaleKind, confirmed, time);
    if (otherOffScale) await outbox.add(offScaleKind, otherOffScale, time);

    const sitting = newSitting(parseValidVitals(form.getValues()), { source: 'manual' });
    if (sitting.values.length === 0) return { reportItem };
    return { reportItem, sittingItem: await outbox.add(sittingKind, sitting, time) };
  }
  const report = useMutation({ mutationFn: queueReport });

  function submit() {
    // The keyboard would cover the result, or the help that an error offers.
    Keyboard.dismiss();
    setSubmitted(form.getValues());
    void form.handleSubmit(onValid)();
  }

  return { form, submit, offScale, report };
}
