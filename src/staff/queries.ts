import { staffApi, type NewStaff, type StaffMember } from '@dilasa/core/people';
import { queryOptions, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { call } from '@/api/call';
import { recordKey, refreshEverything } from '@/api/record';

async function fetchStaff(cursor?: string): Promise<StaffMember[]> {
  const { items, nextCursor } = await call(staffApi.list, { query: { cursor } });
  return nextCursor ? [...items, ...(await fetchStaff(nextCursor))] : items;
}

const staffOptions = queryOptions({
  queryKey: recordKey('staff', ['patient']),
  queryFn: () => fetchStaff(),
});

/** Every active staff member, by name. A picker needs them all, so no page is left for later. */
export const useStaff = () => useQuery(staffOptions);

export function useAddStaff() {
  const client = useQueryClient();
  return useMutation({
    mutationFn: (body: NewStaff) => call(staffApi.add, { body }),
    onSuccess: () => client.invalidateQueries({ queryKey: staffOptions.queryKey }),
  });
}

export function useDeactivateStaff(id: string, onSuccess: () => void) {
  const client = useQueryClient();
  return useMutation({
    mutationFn: (successorId: string | undefined) =>
      call(staffApi.deactivate, { params: { id }, body: { successorId } }),
    onSuccess,
    // A refusal means that the list was out of date, and a handover touches many patients.
    onSettled: () => refreshEverything(client),
  });
}
