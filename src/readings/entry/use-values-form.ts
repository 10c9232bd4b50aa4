import type { DeviceKind } from '@dilasa/core/devices';
import {
  ENTRY_FIELDS,
  entrySchema,
  offScaleSide,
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
import { offScaleKind, type OffScale } from '../outbox-kinds';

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

  const report = useMutation({
    mutationFn: (offScale: OffScale) =>
      outbox.add(offScaleKind, offScale, takenAt ? { at: takenAt } : undefined),
  });

  const { required, optional } = ENTRY_FIELDS[kind];
  const [offScale] = [...required, ...optional].flatMap((type): OffScale[] => {
    const direction = offScaleSide(form.formState.errors[type]?.message);
    // On the way to 170, a half-typed 17 is no emergency.
    const isMeant = typed[type] === submitted[type];
    return direction && isMeant ? [{ vital: vitalOf(type), direction }] : [];
  });

  function submit() {
    // The keyboard would cover the result, or the help that an error offers.
    Keyboard.dismiss();
    setSubmitted(form.getValues());
    void form.handleSubmit(onValid)();
  }

  return { form, submit, offScale, report };
}
