import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import type { Notifier } from './notifier';

const CHANNEL = 'alerts';

// Under Android's fullscreen video, AppState is `background` but the process is in the foreground,
// where a notification without a handler is discarded.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

/** Android asks for permission, and shows a notification at once, only with such a channel. */
async function openChannel() {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(CHANNEL, {
    name: 'Dilasa',
    importance: Notifications.AndroidImportance.MAX,
  });
}

export const systemNotifications: Notifier = {
  isSupported: true,

  getPermission: () => Notifications.getPermissionsAsync(),

  async requestPermission() {
    await openChannel();
    return Notifications.requestPermissionsAsync();
  },

  async show({ id, title, body, href }) {
    await openChannel();
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      content: { title, body, sound: true, data: { href } },
      trigger: Platform.OS === 'android' ? { channelId: CHANNEL } : null,
    });
  },

  onOpen(listener) {
    function handleResponse(response: Notifications.NotificationResponse) {
      // Otherwise the next user to sign in would receive this response again.
      Notifications.clearLastNotificationResponse();
      const href = response.notification.request.content.data?.href;
      if (typeof href === 'string') listener(href);
    }
    // A tap that launches the app is emitted before any listener is registered.
    const launchResponse = Notifications.getLastNotificationResponse();
    if (launchResponse) handleResponse(launchResponse);
    const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
    return () => subscription.remove();
  },
};
