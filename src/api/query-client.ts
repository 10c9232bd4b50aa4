import { SECOND } from '@dilasa/core/time';
import { QueryClient } from '@tanstack/react-query';
import { toApiError, type ApiError } from './api-error';

declare module '@tanstack/react-query' {
  interface Register {
    defaultError: ApiError;
    queryMeta: {
      /** False keeps a query out of the cache on the device. */
      persist?: boolean;
      /** True for data that a user outside the care team may hold, which eviction must skip. */
      emergencyAccess?: boolean;
    };
  }
}

/** One quiet second try, except after a time-out: that wait was long enough to offer Retry. */
function retry(failures: number, cause: unknown) {
  const error = toApiError(cause);
  return failures < 1 && error.isTransient && error.code !== 'timeout';
}

/** `networkMode: 'always'` tries every call, whatever the network indicator says. */
export const createQueryClient = ({ keepsUnusedData = false } = {}) =>
  new QueryClient({
    defaultOptions: {
      queries: {
        networkMode: 'always',
        // Socket events and `onWake` say when data is stale; this only backs them up.
        staleTime: 30 * SECOND,
        refetchOnWindowFocus: false,
        gcTime: keepsUnusedData ? Infinity : undefined,
        retry,
      },
      mutations: { networkMode: 'always' },
    },
  });
