import type { PushGateway } from '@/platform/push-gateway';
import { onServerEvent } from '@/realtime/events';

/** Logs and delivers the socket's notifications, so it works only while the app is open. */
export const localPushGateway: PushGateway = {
  register: async () => console.info('Push: registered'),
  onMessage: (listener) =>
    onServerEvent('notification:new', (notification) => {
      console.info(`Push: ${notification.payload.kind}`);
      listener(notification);
    }),
};
