import { toApiError } from '@/api/api-error';
import { confirmStamp } from '@/api/clock';
import { isSignedIn } from '@/session/store';
import { storedItemSchema, type OutboxItem, type OutboxKind, type Owner } from './item';
import type { Queue } from './queue';

/** The server's no to these very items. Undefined for any failure that a later try may mend. */
function refusalOf(cause: unknown): OutboxItem['refusal'] {
  const { code, fields, isTransient } = toApiError(cause);
  if (isTransient || code === 'unauthenticated') return undefined;
  return storedItemSchema.shape.refusal.safeParse({ code, fields }).data;
}

/** Sends every waiting item, oldest first. Rejects at the first failure that is not a refusal. */
export async function drain(queue: Queue, kinds: readonly OutboxKind[], owner: Owner) {
  const waiting = () => queue.items().filter(({ refusal }) => !refusal);

  async function correctTimes() {
    for (const { assumedOffset, ...item } of waiting()) {
      if (assumedOffset === undefined) continue;
      const confirmedStamp = await confirmStamp({ at: item.at, assumedOffset });
      const isDiscarded = !queue.items().some(({ id }) => id === item.id);
      if (!isDiscarded) await queue.put({ ...item, ...confirmedStamp });
    }
  }

  async function send(kind: OutboxKind, batch: [OutboxItem, ...OutboxItem[]]) {
    // A call carries the token of whoever is signed in at this moment.
    if (!isSignedIn(owner.userId)) return;
    try {
      await kind.send(batch, owner);
      await Promise.all(batch.map(({ id }) => queue.remove(id)));
    } catch (error) {
      const refusal = refusalOf(error);
      if (!refusal) throw error;
      if (batch.length === 1) await queue.put({ ...batch[0], refusal });
      else for (const item of batch) await send(kind, [item]);
    }
  }

  await queue.load();
  while (isSignedIn(owner.userId)) {
    await correctTimes();
    const [first, ...later] = waiting();
    const kind = kinds.find(({ name }) => name === first?.kind);
    if (!first || !kind) return;
    // One may have been added while the others were corrected.
    if (waiting().some(({ assumedOffset }) => assumedOffset !== undefined)) continue;

    const following = later.slice(0, (kind.batchSize ?? 1) - 1);
    const otherKind = following.findIndex((item) => item.kind !== kind.name);
    await send(kind, [first, ...(otherKind < 0 ? following : following.slice(0, otherKind))]);
  }
}
