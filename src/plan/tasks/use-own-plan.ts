import { useQuery } from '@tanstack/react-query';
import { useUnsent } from '@/outbox/hooks';
import { useUser } from '@/session/store';
import { planOptions } from '../queries';
import { tickKind } from './tick-kind';

/** The signed-in patient's plan, with the ticks that are still on their way. */
export function useOwnPlan() {
  const unsent = useUnsent(tickKind).flatMap(({ payload, refusal }) => (refusal ? [] : payload));
  return useQuery({
    ...planOptions(useUser().id),
    select: (plan) => ({ ...plan, ticks: [...plan.ticks, ...unsent] }),
  });
}
