import type { Notification } from '@dilasa/core/notifications';
import { getAdapters } from '@/platform/adapters';
import { onServerEvent } from '@/realtime/events';

/** Hears each notification once, by socket or by push. Returns a function that stops listening. */
export function onNotification(listener: (notification: Notification) => void): () => void {
  const heard = new Set<string>();
  function hear(notification: Notification) {
    if (heard.has(notification.id)) return;
    heard.add(notification.id);
    listener(notification);
  }

  const stopSocket = onServerEvent('notification:new', hear);
  const stopPush = getAdapters().pushGateway?.onMessage(hear);
  return () => {
    stopSocket();
    stopPush?.();
  };
}
