import {
  incidentsApi,
  isLive,
  type Incident,
  type IncidentChange,
  type ProtocolStep,
} from '@dilasa/core/incidents';
import { SECOND } from '@dilasa/core/time';
import {
  queryOptions,
  skipToken,
  useInfiniteQuery,
  useMutation,
  useQuery,
  useQueryClient,
  type QueryClient,
} from '@tanstack/react-query';
import { call } from '@/api/call';
import { byCursor } from '@/api/paging';
import { recordKey } from '@/api/record';

/** A socket can die without a word, so live incidents are also fetched at this interval. */
const SAFETY_POLL = 20 * SECOND;

/** A stored incident would come back as a false emergency at the next launch. */
const NEVER_STORED = { persist: false };

const ENDED_KEY = ['incidents', 'ended'];

const incidentOptions = (id: string | undefined) =>
  queryOptions({
    queryKey: ['incidents', 'one', id],
    queryFn: id
      ? async ({ client }): Promise<Incident> =>
          newest(client, await call(incidentsApi.get, { params: { id } }))
      : skipToken,
    meta: NEVER_STORED,
  });

const liveOptions = queryOptions({
  queryKey: ['incidents', 'live'],
  async queryFn({ client }) {
    const { items } = await call(incidentsApi.list, { query: { state: 'live' } });
    return items.map((incident) => remember(client, incident)).filter(isLive);
  },
  meta: NEVER_STORED,
});

/** Answers and socket events overtake each other; the higher revision stands. */
function newest(client: QueryClient, incident: Incident): Incident {
  const known = client.getQueryData(incidentOptions(incident.id).queryKey);
  return known && known.revision > incident.revision ? known : incident;
}

function remember(client: QueryClient, received: Incident): Incident {
  const incident = newest(client, received);
  client.setQueryData(incidentOptions(incident.id).queryKey, incident);
  return incident;
}

export const refreshLiveIncidents = (client: QueryClient) =>
  void client.invalidateQueries({ queryKey: liveOptions.queryKey });

/** Puts a changed incident on every screen that shows it. */
export function storeIncident(client: QueryClient, received: Incident) {
  const incident = remember(client, received);
  const mayBeIncomplete =
    client.isFetching(liveOptions) > 0 || !client.getQueryData(liveOptions.queryKey);
  client.setQueryData(liveOptions.queryKey, (live = []) =>
    [incident, ...live.filter(({ id }) => id !== incident.id)]
      .filter(isLive)
      .sort((a, b) => b.createdAt.localeCompare(a.createdAt)),
  );
  if (mayBeIncomplete) refreshLiveIncidents(client);
  if (!isLive(incident)) void client.invalidateQueries({ queryKey: ENDED_KEY });
}

/** Newest first. */
export const useLiveIncidents = () =>
  useQuery({ ...liveOptions, refetchInterval: SAFETY_POLL, refetchIntervalInBackground: true });

export const useIncident = (id: string | undefined) =>
  useQuery({
    ...incidentOptions(id),
    // The poll of the live list renews it until it ends; this one then learns of that end.
    refetchInterval: ({ state }) => (state.data && isLive(state.data) ? 1.5 * SAFETY_POLL : false),
  });

export const useEndedIncidents = ({
  enabled,
  patientId,
}: {
  enabled?: boolean;
  patientId?: string;
}) =>
  useInfiniteQuery({
    enabled,
    queryKey: [...ENDED_KEY, patientId],
    queryFn: ({ pageParam: cursor }) =>
      call(incidentsApi.list, { query: { patientId, state: 'ended', cursor } }),
    ...byCursor,
    meta: NEVER_STORED,
  });

export const useEmergencyCard = ({ id, patientId, endedAt }: Incident) =>
  useQuery({
    queryKey: [
      ...recordKey('emergency-card', ['patient', 'readings', 'prescriptions'], patientId),
      id,
      endedAt,
    ],
    queryFn: () => call(incidentsApi.card, { params: { id } }),
    // Someone paged from outside the team loses it when the incident ends.
    gcTime: 0,
    meta: { ...NEVER_STORED, emergencyAccess: true },
  });

function useIncidentWrite<Input = void>(write: (input: Input) => Promise<Incident>, retry = 0) {
  const client = useQueryClient();
  return useMutation({
    mutationFn: write,
    retry,
    onSuccess: (incident) => storeIncident(client, incident),
  });
}

export const useChangeIncident = (id: string) =>
  useIncidentWrite((body: IncidentChange) => call(incidentsApi.change, { params: { id }, body }));

export const useTickStep = (id: string, step: ProtocolStep) =>
  useIncidentWrite((done: boolean) =>
    call(incidentsApi.tickStep, { params: { id, step }, body: { done } }),
  );

/** No screen waits for this, so it tries again by itself. */
export const useMarkSeen = () =>
  useIncidentWrite((id: string) => call(incidentsApi.markSeen, { params: { id } }), 3);
