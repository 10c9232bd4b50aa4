import { alertsApi, type AlertGroup } from '@dilasa/core/alerts';
import {
  useInfiniteQuery,
  useIsMutating,
  useMutation,
  useQueryClient,
} from '@tanstack/react-query';
import { call } from '@/api/call';
import { byCursor } from '@/api/paging';
import { recordKey, refreshRecord } from '@/api/record';
import { waitMilliseconds } from '@/platform/timers';
import { useServerEvent } from '@/realtime/events';

/** The longest gap between the two halves of a double tap, in milliseconds. */
const DOUBLE_TAP = 500;

/** Refetches whatever shows a patient's alerts when a new one arrives. */
export function useLiveAlerts() {
  const client = useQueryClient();
  useServerEvent('alert:new', ({ patientId }) =>
    refreshRecord(client, { patientId, topic: 'alerts' }),
  );
}

/** The unresolved alerts of one patient, or of all yours, most urgent first. */
export const useAlertGroups = (patientId?: string) =>
  useInfiniteQuery({
    queryKey: recordKey('alert-groups', ['alerts', 'patient'], patientId),
    queryFn: ({ pageParam: cursor }) => call(alertsApi.groups, { query: { patientId, cursor } }),
    ...byCursor,
  });

/** How many groups wait for an acknowledgement. */
export const useWaitingAlertCount = () => useAlertGroups().data?.pages[0]?.waitingGroups;

export const useResolvedAlerts = (patientId?: string) =>
  useInfiniteQuery({
    queryKey: recordKey('resolved-alerts', ['alerts', 'patient'], patientId),
    queryFn: ({ pageParam: cursor }) =>
      call(alertsApi.list, { query: { patientId, status: 'resolved', cursor } }),
    ...byCursor,
  });

/** Acts on the alerts that a group held when it was shown, so that a newer one stays open. */
export function useSettleGroup(
  action: 'acknowledge' | 'resolve',
  onError?: (error: unknown) => void,
) {
  const client = useQueryClient();
  return useMutation({
    mutationKey: ['alerts', action],
    mutationFn: ({ alertIds }: AlertGroup) => call(alertsApi[action], { body: { ids: alertIds } }),
    onError,
    async onSettled(_changed, _error, { latest }) {
      refreshRecord(client, { patientId: latest.patientId, topic: 'alerts' });
      if (action === 'acknowledge') await waitMilliseconds(DOUBLE_TAP);
    },
  });
}

/** The list reorders after an acknowledgement, and a double tap must not take the next group too. */
export const useIsAcknowledging = () =>
  useIsMutating({ mutationKey: ['alerts', 'acknowledge'] }) > 0;
