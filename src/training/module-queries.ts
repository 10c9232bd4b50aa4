import { trainingApi, withProgress, type TrainingModule } from '@dilasa/core/training';
import { keepPreviousData, useQuery, type QueryClient } from '@tanstack/react-query';
import { call } from '@/api/call';
import { recordKey } from '@/api/record';
import { useUser } from '@/session/store';

const IN_EVERY_LANGUAGE = { queryKey: ['modules'] };

/** Modules as the server last gave them. They are stored on the device, and so read offline. */
export function useModulesQuery() {
  const { language } = useUser();
  return useQuery({
    queryKey: [...IN_EVERY_LANGUAGE.queryKey, language],
    async queryFn({ client, queryKey }) {
      const { items } = await call(trainingApi.list);
      // A report may have been answered while this list was on its way.
      return withProgress(items, client.getQueryData<TrainingModule[]>(queryKey) ?? []);
    },
    placeholderData: keepPreviousData,
  });
}

export function cacheProgress(client: QueryClient, saved: TrainingModule) {
  client.setQueriesData<TrainingModule[]>(
    IN_EVERY_LANGUAGE,
    (modules) => modules && withProgress(modules, [saved]),
  );
}

export const useCaregiverStandings = (patientId: string) =>
  useQuery({
    queryKey: [...recordKey('training', ['training', 'patient'], patientId), useUser().language],
    queryFn: async () => (await call(trainingApi.ofCaregiver, { params: { id: patientId } })).items,
  });
