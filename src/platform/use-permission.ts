import { useQuery } from '@tanstack/react-query';
import { openSettings } from 'expo-linking';
import * as Location from 'expo-location';
import { Platform } from 'react-native';
import { systemNotifications } from './system-notifications';

const PERMISSIONS = {
  notifications: systemNotifications,
  location: {
    isSupported: true,
    getPermission: () => Location.getForegroundPermissionsAsync(),
    requestPermission: () => Location.requestForegroundPermissionsAsync(),
  },
};

export type PermissionName = keyof typeof PERMISSIONS;

export interface Permission {
  /** Undefined until it is known. */
  status: 'granted' | 'denied' | 'undetermined' | undefined;
  /** False once a browser has blocked it, since a page cannot open the browser's settings. */
  canAsk: boolean;
  isSupported: boolean;
  /** Asks, or opens the phone's settings when the phone will not ask again. */
  ask(): Promise<void>;
}

/** Read again whenever the app returns to the foreground, as it does from the phone's settings. */
export function usePermission(name: PermissionName): Permission {
  const { data, refetch } = useQuery({
    queryKey: ['permission', name],
    queryFn: () => PERMISSIONS[name].getPermission(),
    meta: { persist: false },
  });

  return {
    status: data?.status,
    canAsk: Platform.OS !== 'web' || data?.status !== 'denied',
    isSupported: PERMISSIONS[name].isSupported,
    async ask() {
      if (Platform.OS !== 'web' && (data?.granted || data?.canAskAgain === false)) {
        return openSettings();
      }
      await PERMISSIONS[name].requestPermission();
      await refetch();
    },
  };
}
