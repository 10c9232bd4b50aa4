import { PermissionStatus, type PermissionResponse } from 'expo';
import type { Notifier } from './notifier';

const STATUSES = {
  granted: PermissionStatus.GRANTED,
  denied: PermissionStatus.DENIED,
  default: PermissionStatus.UNDETERMINED,
};

// Safari on an iPhone has no notifications for a page in a tab.
const isSupported = 'Notification' in window;

const listeners = new Set<(href: string) => void>();

function permission(): PermissionResponse {
  const state = isSupported ? Notification.permission : 'denied';
  return {
    status: STATUSES[state],
    granted: state === 'granted',
    canAskAgain: state === 'default',
    expires: 'never',
  };
}

export const systemNotifications: Notifier = {
  isSupported,

  getPermission: async () => permission(),

  async requestPermission() {
    if (permission().canAskAgain) await Notification.requestPermission();
    return permission();
  },

  async show({ id, title, body, href }) {
    if (!permission().granted) return;
    // Chrome on Android shows a notification only through a service worker.
    const registration = await navigator.serviceWorker.getRegistration();
    if (registration?.active) {
      return registration.showNotification(title, { body, tag: id, data: { href } });
    }
    const notification = new Notification(title, { body, tag: id });
    notification.onclick = () => {
      window.focus();
      notification.close();
      listeners.forEach((listener) => listener(href));
    };
  },

  onOpen(listener) {
    const handleMessage = ({ data }: MessageEvent<{ href: string }>) => listener(data.href);
    listeners.add(listener);
    // A page that is served over plain HTTP has no `serviceWorker`.
    navigator.serviceWorker?.addEventListener('message', handleMessage);
    return () => {
      listeners.delete(listener);
      navigator.serviceWorker?.removeEventListener('message', handleMessage);
    };
  },
};
