import { planApi, tickSchema, type Tick } from '@dilasa/core/plan';
import { call } from '@/api/call';
import { refreshRecord } from '@/api/record';
import type { OutboxKind } from '@/outbox/item';
import { planOptions } from '../queries';

export const tickKind: OutboxKind<Tick> = {
  name: 'tick',
  schema: tickSchema,
  async send([{ payload }], { userId, queryClient }) {
    const { planItemId: id, ...body } = payload;
    const tick = await call(planApi.tick, { params: { id }, body });

    // Once it leaves the outbox, only the cache shows it, and an older fetch must not undo it.
    const { queryKey } = planOptions(userId);
    await queryClient.cancelQueries({ queryKey });
    queryClient.setQueryData(queryKey, (plan) => plan && { ...plan, ticks: [...plan.ticks, tick] });
    refreshRecord(queryClient, { patientId: userId, topic: 'plan' });
  },
};
