import { noop } from '@tanstack/react-query';
import { createStore } from 'zustand';
import { readStored, type KeyValueStorage } from '@/platform/storage';
import { isOfKind, oldestFirst, storedItemSchema, type OutboxItem, type OutboxKind } from './item';

/**
 * One user's items, oldest first, on the device and mirrored in a store. Each has a key of its own,
 * so that two browser tabs never write over each other's items and one damaged item harms no other.
 */
export function createQueue(
  storage: KeyValueStorage,
  userId: string,
  kinds: readonly OutboxKind[],
) {
  const prefix = `outbox/${userId}/`;
  const store = createStore<{ items: OutboxItem[] }>(() => ({ items: [] }));
  const items = () => store.getState().items;
  const without = (id: string) => items().filter((item) => item.id !== id);

  // One change at a time, or a load could drop an item that was added while it read.
  let lastChange: Promise<unknown> = Promise.resolve();
  function change(work: () => Promise<OutboxItem[]>): Promise<void> {
    const done = lastChange.then(async () => {
      store.setState({ items: (await work()).sort(oldestFirst) });
    });
    lastChange = done.catch(noop);
    return done;
  }

  const isSendable = (item: OutboxItem | null): item is OutboxItem =>
    kinds.some(
      (kind) => item && isOfKind(item, kind) && kind.schema.safeParse(item.payload).success,
    );

  return {
    store,
    items,

    /** Picks up what an earlier launch or another tab has added or removed. */
    load: () =>
      change(async () => {
        const keys = new Set((await storage.getAllKeys()).filter((key) => key.startsWith(prefix)));
        const kept = items().filter(({ id }) => keys.delete(prefix + id));
        const found = [...keys].map((key) => readStored(storage, key, storedItemSchema));
        return [...kept, ...(await Promise.all(found)).filter(isSendable)];
      }),

    put: (item: OutboxItem) =>
      change(async () => {
        await storage.setItem(prefix + item.id, JSON.stringify(item));
        return [...without(item.id), item];
      }),

    remove: (id: string) =>
      change(async () => {
        await storage.removeItem(prefix + id);
        return without(id);
      }),
  };
}

export type Queue = ReturnType<typeof createQueue>;
