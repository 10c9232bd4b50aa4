import type { Topic } from '@dilasa/core/realtime';
import { noop, type Query, type QueryClient } from '@tanstack/react-query';
import { waitMilliseconds } from '@/platform/timers';

const EVERY_PATIENT = 'all';

/** The least time between one answer and the next fetch, in milliseconds. */
const REST = 300;

/**
 * The key of a query that shows these topics of one patient's record or, with no id, of every
 * patient's. It is refetched when the server reports a change to any of them.
 */
export const recordKey = (name: string, topics: readonly Topic[], patientId = EVERY_PATIENT) =>
  [{ name, patientId, topics: Object.fromEntries(topics.map((topic) => [topic, true])) }] as const;

const due = new WeakSet<Query>();

/** A burst of changes makes one refetch, which starts after the last of them was reported. */
async function refreshSoon(client: QueryClient, query: Query) {
  if (due.has(query)) return;
  due.add(query);
  // A fetch under way may have read the record before the change.
  await query.promise?.catch(noop);
  const rest = Math.min(REST, query.state.dataUpdatedAt + REST - Date.now());
  if (rest > 0) await waitMilliseconds(rest);
  due.delete(query);
  await client.invalidateQueries({ predicate: (other) => other === query });
}

export function refreshRecord(client: QueryClient, change: { patientId: string; topic: Topic }) {
  for (const patientId of [change.patientId, EVERY_PATIENT]) {
    const queryKey = [{ patientId, topics: { [change.topic]: true } }];
    for (const query of client.getQueryCache().findAll({ queryKey })) {
      void refreshSoon(client, query);
    }
  }
}

/** For when changes may have gone unreported. */
export function refreshEverything(client: QueryClient) {
  for (const query of client.getQueryCache().getAll()) void refreshSoon(client, query);
}
