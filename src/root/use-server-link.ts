import { noop, useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { refreshProgramme } from '@/api/programme';
import { refreshEverything, refreshRecord } from '@/api/record';
import { useOutbox } from '@/outbox/hooks';
import { getAdapters } from '@/platform/adapters';
import { onWake } from '@/platform/wake';
import { connect, onLive } from '@/realtime/connection';
import { useServerEvent } from '@/realtime/events';
import { refreshProfile } from '@/session/actions';
import { useSession } from '@/session/store';

/** Keeps a signed-in app in step with the server. */
export function useServerLink() {
  const token = useSession((session) => session.token);
  const queryClient = useQueryClient();
  const outbox = useOutbox();

  // Whatever fails here is tried again at the next connection.
  const catchUp = useEffectEvent(() => {
    void outbox.flush();
    refreshEverything(queryClient);
    refreshProfile().catch(noop);
    refreshProgramme().catch(noop);
    if (token) getAdapters().pushGateway?.register(token).catch(noop);
  });

  useServerEvent('record:change', (change) => refreshRecord(queryClient, change));
  useEffect(() => onLive(() => catchUp()), []);
  useEffect(() => onWake(() => catchUp()), []);
  useEffect(() => outbox.start(), [outbox]);
  useEffect(() => (token ? connect(token) : undefined), [token]);
}
