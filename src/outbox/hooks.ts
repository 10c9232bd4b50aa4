import { createContext, use } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/shallow';
import { isOfKind, type OutboxKind } from './item';
import type { Outbox } from './outbox';

export const OutboxContext = createContext<Outbox | null>(null);

export function useOutbox(): Outbox {
  const outbox = use(OutboxContext);
  if (!outbox) throw new Error('useOutbox needs a signed-in user');
  return outbox;
}

/** The unsent items of one kind, oldest first, refused ones included. */
export function useUnsent<Payload>(kind: OutboxKind<Payload>) {
  // Compared shallowly, so that a change to another kind causes no render.
  return useStore(
    useOutbox().queue,
    useShallow(({ items }) => items.filter((item) => isOfKind(item, kind))),
  );
}

/** Undefined once the server has it. */
export const useUnsentItem = (id: string) =>
  useStore(useOutbox().queue, ({ items }) => items.find((item) => item.id === id));

export const useUnsentCount = () => useStore(useOutbox().queue, ({ items }) => items.length);

/** The last try did not get through, so unsent items are waiting rather than on their way. */
export const useIsStalled = () => useStore(useOutbox().progress, ({ failures }) => failures > 0);
