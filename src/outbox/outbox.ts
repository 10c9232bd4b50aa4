import { randomUUID } from 'expo-crypto';
import { createStore } from 'zustand';
import { backoff } from '@/api/backoff';
import { stamp, type Stamp } from '@/api/clock';
import type { KeyValueStorage } from '@/platform/storage';
import { drain } from './drain';
import type { OutboxItem, OutboxKind, Owner } from './item';
import { createQueue } from './queue';

/** What one user has saved and the server has not received. An item leaves only on its answer. */
export function createOutbox(storage: KeyValueStorage, kinds: readonly OutboxKind[], owner: Owner) {
  const queue = createQueue(storage, owner.userId, kinds);
  /** `failures` counts the tries in a row that did not get through. */
  const progress = createStore(() => ({ failures: 0 }));
  let isRunning = false;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let lastTry = Promise.resolve();
  let isTryQueued = false;
  let sequence = 0;

  async function tryToSend() {
    isTryQueued = false;
    clearTimeout(timer);
    if (!isRunning) return;
    try {
      await drain(queue, kinds, owner);
      progress.setState({ failures: 0 });
    } catch {
      const failures = progress.getState().failures + 1;
      progress.setState({ failures });
      if (isRunning) timer = setTimeout(flush, backoff(failures));
    }
  }

  /** Tries now, or right after the try that is under way. Never rejects. */
  function flush(): Promise<void> {
    if (!isTryQueued) lastTry = lastTry.then(tryToSend);
    isTryQueued = true;
    return lastTry;
  }

  return {
    queue: queue.store,
    progress,
    flush,

    /** Sends, and retries with backoff, until the returned function is called. */
    start() {
      isRunning = true;
      void flush();
      return () => {
        isRunning = false;
        clearTimeout(timer);
      };
    },

    /** Resolves once the item is safe on the device. A time that a person picked is `{at}` alone. */
    async add<Payload>(kind: OutboxKind<Payload>, payload: Payload, when: Stamp = stamp()) {
      const item: OutboxItem<Payload> = {
        version: 1,
        id: randomUUID(),
        kind: kind.name,
        payload,
        sequence: sequence++,
        ...when,
      };
      await queue.put(item);
      void flush();
      return item;
    },

    async retry(item: OutboxItem) {
      await queue.put({ ...item, refusal: undefined });
      await flush();
    },

    discard: ({ id }: OutboxItem) => queue.remove(id),
  };
}

export type Outbox = ReturnType<typeof createOutbox>;
