import { patientsApi } from '@dilasa/core/patients';
import { useQueryClient, type Query, type QueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { toApiError } from '@/api/api-error';
import { call } from '@/api/call';
import { onWake } from '@/platform/wake';
import { onLive } from '@/realtime/connection';
import { useServerEvent } from '@/realtime/events';
import { useUser } from '@/session/store';

const PATIENT_ID_FIELD = /"patientId":"([0-9a-f-]{36})"/g;

const serializeQuery = ({ queryKey, state }: Query) => JSON.stringify([queryKey, state.data]);

/** Patient data is under a `recordKey` or an incident key. Other queries hold modules and settings. */
const holdsPatientData = ({ queryKey: [rootKey], state }: Query) =>
  state.data !== undefined && (typeof rootKey === 'object' || rootKey === 'incidents');

/** A care manager paged from outside the team keeps the emergency card until its incident ends. */
const getEvictableQueries = (client: QueryClient) =>
  client.getQueryCache().findAll({
    predicate: (query) => holdsPatientData(query) && !query.meta?.emergencyAccess,
  });

/** Includes lists across patients, whose keys do not hold `patientId`. */
const findPatientQueries = (client: QueryClient, patientId: string) =>
  getEvictableQueries(client).filter((query) => serializeQuery(query).includes(patientId));

function evictPatient(client: QueryClient, patientId: string) {
  const queries = findPatientQueries(client, patientId);
  const predicate = (query: Query) => queries.includes(query);
  // Unlike `removeQueries`, a reset also clears mounted screens, which then refetch.
  void client.resetQueries({ predicate });
}

/** Only a 404 ends access. After any other failure, the next connection checks again. */
async function evictIfAccessEnded(client: QueryClient, patientId: string) {
  try {
    await call(patientsApi.get, { params: { id: patientId } });
  } catch (error) {
    if (toApiError(error).code === 'not_found') evictPatient(client, patientId);
  }
}

/** Drops a patient's data from the query cache, and so from the device, when access to it ends. */
export function useCacheEviction() {
  const client = useQueryClient();
  const { role } = useUser();

  useServerEvent('record:change', ({ patientId, topic }) => {
    if (role === 'patient' || topic !== 'patient') return;
    if (findPatientQueries(client, patientId).length > 0)
      void evictIfAccessEnded(client, patientId);
  });

  // The event is lost while the app is closed or offline.
  const checkCachedPatients = useEffectEvent(() => {
    if (role === 'patient') return;
    // Staff lists name hundreds of patients and are never persisted, so only keys are searched.
    const cacheText = getEvictableQueries(client)
      .map((query) => (role === 'caregiver' ? serializeQuery(query) : query.queryHash))
      .join();
    const patientIds = [...cacheText.matchAll(PATIENT_ID_FIELD)].flatMap(([, id]) => id ?? []);
    for (const patientId of new Set(patientIds)) void evictIfAccessEnded(client, patientId);
  });
  useEffect(() => onLive(() => checkCachedPatients()), []);
  useEffect(() => onWake(() => checkCachedPatients()), []);
  useEffect(() => checkCachedPatients(), []);
}
