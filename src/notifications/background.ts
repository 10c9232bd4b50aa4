import { AppState } from 'react-native';
import type { SystemNotification } from '@/platform/notifier';
import { systemNotifications } from '@/platform/system-notifications';

export const isInBackground = () => AppState.currentState === 'background';

/** Hands a notification to the system when the app's own screens cannot be seen. */
export function showIfInBackground(notification: SystemNotification) {
  if (!isInBackground()) return;
  systemNotifications
    .show(notification)
    .catch((error: unknown) => console.warn('The system refused a notification', error));
}
