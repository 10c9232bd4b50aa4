import type { DeviceKind } from '@dilasa/core/devices';
import { ENTRY_FIELDS, type EntryValues } from '@dilasa/core/readings';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useOutbox } from '@/outbox/hooks';
import { sittingKind } from '../outbox-kinds';
import { newSitting } from '../sitting';
import { useValuesForm } from './use-values-form';

/** One device's blank form, which is saved into the outbox as a sitting. */
export function useEntry(kind: DeviceKind) {
  const outbox = useOutbox();
  const [takenAt, setTakenAt] = useState<string | null>(null);
  const picked = takenAt ? { at: takenAt } : undefined;
  const save = useMutation({
    mutationFn: (values: EntryValues) =>
      outbox.add(sittingKind, newSitting(values, { source: 'manual' }), picked),
  });

  const { required, optional } = ENTRY_FIELDS[kind];
  const valuesForm = useValuesForm({
    kind,
    typed: Object.fromEntries([...required, ...optional].map((type) => [type, ''])),
    takenAt,
    onValid(values) {
      if (!save.isPending && !save.isSuccess) save.mutate(values);
    },
  });

  return { ...valuesForm, takenAt, setTakenAt, save };
}
