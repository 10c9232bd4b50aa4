import { useTranslation } from 'react-i18next';
import { AlertQueue } from '@/alerts/AlertQueue';
import { useWaitingAlertCount } from '@/alerts/queries';
import { EscalationQueue } from '@/escalations/EscalationQueue';
import { useOpenEscalationCount } from '@/escalations/queries';
import { OrderQueue } from '@/orders/OrderQueue';
import { useRequestedOrderCount } from '@/orders/queries';

/** A care manager's queues, each with how much waits in it. */
export function useQueues() {
  const { t } = useTranslation();
  return [
    { value: 'alerts', label: t('alerts.title'), badge: useWaitingAlertCount(), List: AlertQueue },
    {
      value: 'escalations',
      label: t('escalations.title'),
      badge: useOpenEscalationCount(),
      List: EscalationQueue,
    },
    {
      value: 'orders',
      label: t('orders.title'),
      badge: useRequestedOrderCount(),
      List: OrderQueue,
    },
  ] as const;
}

/** All that waits. Undefined until a queue has answered. */
export function useQueuedCount() {
  const counts = useQueues().flatMap(({ badge }) => badge ?? []);
  return counts.length > 0 ? counts.reduce((sum, count) => sum + count) : undefined;
}
