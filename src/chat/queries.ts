import { chatApi, type Message } from '@dilasa/core/chat';
import {
  infiniteQueryOptions,
  useInfiniteQuery,
  useQuery,
  useQueryClient,
  type QueryClient,
} from '@tanstack/react-query';
import { call } from '@/api/call';
import { byCursor } from '@/api/paging';
import { recordKey, refreshRecord } from '@/api/record';
import { useServerEvent } from '@/realtime/events';
import { useUser } from '@/session/store';
import { hasPositionGap, insertMessage } from './message-pages';

const getMessagesOptions = (threadId: string) =>
  infiniteQueryOptions({
    queryKey: recordKey('messages', ['messages'], threadId),
    queryFn: ({ pageParam: cursor }) =>
      call(chatApi.messages, { params: { id: threadId }, query: { cursor } }),
    ...byCursor,
  });

/** The pages of a thread, newest message first. */
export const useMessages = (threadId: string) => useInfiniteQuery(getMessagesOptions(threadId));

/** `threadId` is the patient's id. */
export const useThread = (threadId: string) =>
  useQuery({
    queryKey: recordKey('thread', ['thread', 'patient'], threadId),
    queryFn: () => call(chatApi.thread, { params: { id: threadId } }),
  });

/** The signed-in patient's unread message count. */
export const useMyUnreadCount = () => useThread(useUser().id).data?.unread;

export const useInbox = () =>
  useInfiniteQuery({
    queryKey: recordKey('inbox', ['thread', 'patient']),
    queryFn: ({ pageParam: cursor }) => call(chatApi.inbox, { query: { cursor } }),
    ...byCursor,
  });

export const useUnreadThreadCount = () => useInbox().data?.pages[0]?.unreadThreads;

/** Adds `message` to the cached thread, and refetches the thread if the cache may be incomplete. */
export async function cacheMessage(client: QueryClient, message: Message) {
  const patientId = message.threadId;
  const { queryKey } = getMessagesOptions(patientId);

  // A response that is in flight may predate `message`, and would overwrite it.
  const wasFetching = client.isFetching({ queryKey }) > 0;
  await client.cancelQueries({ queryKey });
  const cached = client.setQueryData(
    queryKey,
    (data) => data && { ...data, pages: insertMessage(data.pages, message) },
  );

  if (wasFetching || !cached || hasPositionGap(cached.pages)) {
    refreshRecord(client, { patientId, topic: 'messages' });
  }
  refreshRecord(client, { patientId, topic: 'thread' });
}

/** Keeps threads and unread counts current on every screen. */
export function useLiveChat() {
  const client = useQueryClient();
  useServerEvent('chat:message', (message) => void cacheMessage(client, message));
}
