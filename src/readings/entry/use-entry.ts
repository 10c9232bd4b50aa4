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
import { offScaleKind, sittingKind, type OffScale } from '../outbox-kinds';
import { newSitting } from '../sitting';

/** One device's form, and its two ways into the outbox: a sitting, or an off-scale report. */
export function useEntry(kind: DeviceKind) {
  const outbox = useOutbox();
  const { required, optional } = ENTRY_FIELDS[kind];
  const types = [...required, ...optional];
  const form = useSchemaForm(
    entrySchema(kind),
    Object.fromEntries(types.map((type) => [type, ''])),
  );
  const typed = useWatch({ control: form.control });
  const [submitted, setSubmitted] = useState<TypedEntry>({});
  const [takenAt, setTakenAt] = useState<string | null>(null);
  const picked = takenAt ? { at: takenAt } : undefined;

  const save = useMutation({
    mutationFn: (values: EntryValues) =>
      outbox.add(sittingKind, newSitting(values, { source: 'manual' }), picked),
  });
  const report = useMutation({
    mutationFn: (offScale: OffScale) => outbox.add(offScaleKind, offScale, picked),
  });

  const [offScale] = types.flatMap((type): OffScale[] => {
    const direction = offScaleSide(form.formState.errors[type]?.message);
    // On the way to 170, a half-typed 17 is no emergency.
    const isMeant = typed[type] === submitted[type];
    return direction && isMeant ? [{ vital: vitalOf(type), direction }] : [];
  });

  function submit() {
    if (save.isPending || save.isSuccess) return;
    // The keyboard would cover the result, or the help that an error offers.
    Keyboard.dismiss();
    setSubmitted(form.getValues());
    void form.handleSubmit((values) => save.mutate(values))();
  }

  return { form, takenAt, setTakenAt, submit, save, offScale, report };
}
