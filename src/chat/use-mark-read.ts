import { chatApi } from '@dilasa/core/chat';
import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { call } from '@/api/call';
import { useRecordWrite } from '@/api/record-write';
import { isInBackground } from '@/notifications/background';
import { onWake } from '@/platform/wake';
import { onLive } from '@/realtime/connection';
import { useThread } from './queries';

/** Moves the read mark to `newestPosition` while the screen is focused and in the foreground. */
export function useMarkRead(threadId: string, newestPosition = 0) {
  const isFocused = useIsFocused();
  const thread = useThread(threadId).data;
  const hasUnread = thread !== undefined && thread.unread > 0 && thread.readUpTo < newestPosition;
  const { mutate } = useRecordWrite(threadId, ['thread'], (position: number) =>
    call(chatApi.markRead, { params: { id: threadId }, body: { position } }),
  );

  const markRead = useEffectEvent(() => {
    if (hasUnread && isFocused && !isInBackground()) mutate(newestPosition);
  });
  useEffect(() => markRead(), [hasUnread, isFocused, newestPosition]);
  useEffect(() => onWake(() => markRead()), []);
  useEffect(() => onLive(() => markRead()), []);
}
