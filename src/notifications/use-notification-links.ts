import { isStaff } from '@dilasa/core/people';
import { usePathname } from 'expo-router';
import { useEffect } from 'react';
import { systemNotifications } from '@/platform/system-notifications';
import { useUser } from '@/session/store';
import { openLink } from './links';

/** Opens the screen of a tapped system notification, including one that launched the app. */
export function useNotificationLinks() {
  const { role } = useUser();
  // For staff, `/` redirects to their first tab, which would replace the notification's screen.
  const isRedirecting = usePathname() === '/' && isStaff(role);

  useEffect(() => {
    if (!isRedirecting) return systemNotifications.onOpen(openLink);
  }, [isRedirecting]);
}
