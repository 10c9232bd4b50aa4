import { videoApi } from '@dilasa/core/video';
import { useQuery } from '@tanstack/react-query';
import { call } from '@/api/call';

/** Fetched once for each visit to a room, and kept no longer. */
const FOR_ONE_VISIT = { staleTime: 'static', gcTime: 0, meta: { persist: false } } as const;

export const useTicket = (roomName: string) =>
  useQuery({
    queryKey: ['room-ticket', roomName],
    queryFn: () => call(videoApi.issueTicket, { params: { id: roomName } }),
    ...FOR_ONE_VISIT,
  });

export const useAdmission = (ticket: string) =>
  useQuery({
    queryKey: ['room-admission', ticket],
    queryFn: () => call(videoApi.redeemTicket, { body: { ticket } }),
    ...FOR_ONE_VISIT,
  });
