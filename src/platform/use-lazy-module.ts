import { useQuery } from '@tanstack/react-query';
import { ApiError } from '@/api/api-error';

/** Expo rejects with `AsyncRequireError` when a chunk's download fails. */
function rethrowImportError(error: Error): never {
  throw error.name === 'AsyncRequireError' ? new ApiError('offline') : error;
}

/** A dynamic import as a query. Unlike `React.lazy`, it can be retried after a failed download. */
export const useLazyModule = <Module>(name: string, importModule: () => Promise<Module>) =>
  useQuery({
    queryKey: ['module', name],
    queryFn: () => importModule().catch(rethrowImportError),
    staleTime: 'static',
    gcTime: Infinity,
    structuralSharing: false,
    meta: { persist: false },
  });
