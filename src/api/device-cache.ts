import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { PersistQueryClientProviderProps } from '@tanstack/react-query-persist-client';
import Constants from 'expo-constants';
import { getAdapters } from '@/platform/adapters';
import { isSignedIn } from '@/session/store';

const keyOf = (userId: string) => `cache/${userId}`;

export const clearDeviceCache = (userId: string) => getAdapters().storage.removeItem(keyOf(userId));

/** Keeps one user's queries on the device, so that the app opens offline on its last data. */
export function deviceCache(userId: string): PersistQueryClientProviderProps['persistOptions'] {
  const { storage } = getAdapters();
  return {
    persister: createAsyncStoragePersister({
      key: keyOf(userId),
      storage: {
        getItem: (key) => storage.getItem(key),
        removeItem: (key) => storage.removeItem(key),
        // Writes are throttled, so one can fall due after sign-out has cleared the cache.
        setItem: (key, value) => isSignedIn(userId) && storage.setItem(key, value),
      },
    }),
    maxAge: Infinity,
    buster: Constants.expoConfig?.version,
    dehydrateOptions: {
      // Also a query whose last refetch failed, as every one does offline.
      shouldDehydrateQuery: ({ state, meta }) =>
        state.data !== undefined && meta?.persist !== false,
    },
  };
}
