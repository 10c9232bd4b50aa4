import type { Topic } from '@dilasa/core/realtime';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { refreshRecord } from './record';

/**
 * A write to these topics of a patient's record. They are refetched after a failure too, as the
 * write may have arrived, or been refused because the screen was out of date.
 */
export function useRecordWrite<Input, Answer>(
  patientId: string,
  topics: readonly Topic[],
  write: (input: Input) => Promise<Answer>,
) {
  const client = useQueryClient();
  return useMutation({
    mutationFn: write,
    onSettled() {
      for (const topic of topics) refreshRecord(client, { patientId, topic });
    },
  });
}
