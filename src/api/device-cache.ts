import { DAY } from '@dilasa/core/time';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { Query } from '@tanstack/react-query';
import type { PersistQueryClientProviderProps } from '@tanstack/react-query-persist-client';
import Constants from 'expo-constants';
import { getAdapters } from '@/platform/adapters';
import { isSignedIn } from '@/session/store';

// Android cannot read back a stored value over 2 MB, so the cache must not grow without bound.
const MAX_UNUSED_AGE = 30 * DAY;

const keyOf = (userId: string) => `cache/${userId}`;

export const clearDeviceCache = (userId: string) => getAdapters().storage.removeItem(keyOf(userId));

/** Includes a query whose last refetch failed, as every refetch does offline. */
export function shouldDehydrateQuery(query: Query): boolean {
  const { data, dataUpdatedAt } = query.state;
  const isInUse = query.isActive() || Date.now() - dataUpdatedAt < MAX_UNUSED_AGE;
  return data !== undefined && isInUse && query.meta?.persist !== false;
}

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
    dehydrateOptions: { shouldDehydrateQuery },
  };
}
