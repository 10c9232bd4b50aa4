// The project's TypeScript has the DOM's types, which exclude a worker's.
interface WindowClient {
  url: string;
  focus(): Promise<unknown>;
  postMessage(message: unknown): void;
}

interface NotificationEvent {
  notification: { data: { href: string }; close(): void };
  waitUntil(promise: Promise<unknown>): void;
}

declare const self: {
  addEventListener(type: 'notificationclick', listener: (event: NotificationEvent) => void): void;
  clients: {
    matchAll(options: { includeUncontrolled: true }): Promise<WindowClient[]>;
    openWindow(url: string): Promise<unknown>;
  };
};

// Navigating one of these tabs would end its video call.
const CALL_PATH = /^\/(call|room)\b/;

/** Uses the most recently focused tab, where `system-notifications.web.ts` gets the message. */
async function openScreen(href: string) {
  const clients = await self.clients.matchAll({ includeUncontrolled: true });
  const client = clients.find(({ url }) => !CALL_PATH.test(new URL(url).pathname));
  if (!client) return self.clients.openWindow(href);
  client.postMessage({ href });
  return client.focus();
}

export function handleNotificationClicks() {
  self.addEventListener('notificationclick', (event) => {
    event.notification.close();
    event.waitUntil(openScreen(event.notification.data.href));
  });
}
