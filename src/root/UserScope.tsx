import { isStaff, type User } from '@dilasa/core/people';
import { QueryClientProvider, useIsRestoring } from '@tanstack/react-query';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { deviceCache } from '@/api/device-cache';
import { createQueryClient } from '@/api/query-client';
import { OutboxContext } from '@/outbox/hooks';
import { createOutbox } from '@/outbox/outbox';
import { getAdapters } from '@/platform/adapters';
import { UserContext } from '@/session/store';
import { prefetchToday } from '@/today/prefetch-today';
import { outboxKinds } from './outbox-kinds';

function createScope({ id: userId, role }: User) {
  // Staff see many patients, often on a shared computer, so nothing of theirs is stored.
  const persistOptions = isStaff(role) ? undefined : deviceCache(userId);
  const queryClient = createQueryClient({ keepsUnusedData: persistOptions !== undefined });
  const outbox = createOutbox(getAdapters().storage, outboxKinds, { userId, queryClient });
  return { queryClient, persistOptions, outbox };
}

/** Waiting for the device's cache lets the first screen appear in a single render. */
function AfterRestore({ children }: PropsWithChildren) {
  return useIsRestoring() ? null : children;
}

/** The cache and the outbox of one user. Key it by their id, so that the next user starts afresh. */
export function UserScope({ user, children }: { user: User; children: ReactNode }) {
  const [{ queryClient, persistOptions, outbox }] = useState(() => createScope(user));

  function prefetchFirstScreen() {
    if (user.role === 'patient') prefetchToday(queryClient, user.id);
  }

  const content = (
    <UserContext value={user}>
      <OutboxContext value={outbox}>{children}</OutboxContext>
    </UserContext>
  );

  return persistOptions ? (
    <PersistQueryClientProvider
      client={queryClient}
      persistOptions={persistOptions}
      onSuccess={prefetchFirstScreen}
    >
      <AfterRestore>{content}</AfterRestore>
    </PersistQueryClientProvider>
  ) : (
    <QueryClientProvider client={queryClient}>{content}</QueryClientProvider>
  );
}
