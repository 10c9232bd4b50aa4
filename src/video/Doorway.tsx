import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { toApiError, type ErrorCode } from '@/api/api-error';
import { QueryView } from '@/ui';
import { Lobby } from './Lobby';
import { TurnedAway } from './TurnedAway';

/** Trying again would change nothing. */
const FINAL: readonly ErrorCode[] = ['room_closed', 'ticket_expired', 'forbidden', 'not_found'];

interface DoorwayProps<Data> {
  query: UseQueryResult<Data>;
  onExit?: () => void;
  children: (data: Data) => ReactNode;
}

/** One step on the way into a call: it waits, offers Retry or turns the person away. */
export function Doorway<Data>({ query, onExit, children }: DoorwayProps<Data>) {
  if (query.data !== undefined) return children(query.data);
  const code = query.error && toApiError(query.error).code;
  if (code && FINAL.includes(code)) return <TurnedAway code={code} onExit={onExit} />;
  return (
    <Lobby onExit={onExit}>
      <QueryView query={query}>{children}</QueryView>
    </Lobby>
  );
}
