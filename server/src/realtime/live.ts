import type { ServerEvents } from '@dilasa/core/realtime';

/** People's open sockets, on every server. */
export interface Live {
  emit<Name extends keyof ServerEvents>(
    userIds: readonly string[],
    name: Name,
    ...payload: Parameters<ServerEvents[Name]>
  ): void;

  /** Closes the sockets of a user, of one session or of one call. */
  disconnect(id: string): void;
}
