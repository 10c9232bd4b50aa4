import { before, MINUTE } from '@dilasa/core/time';
import { expect, jest, test } from '@jest/globals';
import fc from 'fast-check';
import { z } from 'zod';
import { ApiError } from '@/api/api-error';
import { createOutbox } from '@/outbox/outbox';
import { installAdapters } from '@/platform/adapters';
import { useSession } from '@/session/store';

const owner = { userId: 'ramesh', queryClient: null };
const delay = (milliseconds) => new Promise((resolve) => setTimeout(resolve, milliseconds));

/** Two browser tabs on one slow storage, and a server that fails as it is told to. */
function createWorld() {
  useSession.setState({ token: 'token', user: { id: owner.userId } });
  const stored = new Map();
  const slow =
    (work) =>
    (...parameters) =>
      delay(1).then(() => work(...parameters));
  const storage = {
    getItem: slow((key) => stored.get(key) ?? null),
    setItem: slow((key, value) => stored.set(key, value)),
    removeItem: slow((key) => stored.delete(key)),
    getAllKeys: slow(() => [...stored.keys()]),
  };
  installAdapters({ storage });

  async function send(items) {
    await delay(5);
    if (world.fault && world.fault !== 'timeout') throw new ApiError(world.fault);
    if (items.some(({ payload }) => payload === 'bad')) throw new ApiError('invalid');
    for (const item of items) world.received.set(item.id, item.at);
    // The server has them, and its answer is lost.
    if (world.fault) throw new ApiError(world.fault);
  }

  const schema = z.enum(['good', 'bad']);
  const kinds = [
    { name: 'single', schema, send },
    { name: 'batched', schema, send, batchSize: 3 },
  ];
  function openTab() {
    const outbox = createOutbox(storage, kinds, owner);
    return { outbox, close: outbox.start() };
  }

  const world = {
    stored,
    fault: null,
    received: new Map(),
    added: [],
    tabs: [openTab(), openTab()],
    add({ tab, kind, payload, minutesAgo }) {
      const at = before(Date.now(), minutesAgo * MINUTE);
      void world.tabs[tab].outbox
        .add(kinds[kind], payload, { at })
        .then((item) => world.added.push(item));
    },
    reopen(tab) {
      world.tabs[tab].close();
      world.tabs[tab] = openTab();
    },
    async recover() {
      await jest.advanceTimersByTimeAsync(MINUTE);
      [0, 1].forEach(world.reopen);
      await jest.advanceTimersByTimeAsync(100);
      world.fault = null;
      await jest.advanceTimersByTimeAsync(MINUTE);
      world.tabs.forEach(({ close }) => close());
    },
  };
  return world;
}

const tab = fc.nat(1);
const addition = fc.record({
  tab,
  kind: fc.nat(1),
  payload: fc.constantFrom('good', 'good', 'bad'),
  minutesAgo: fc.nat(600),
});
const faults = [null, 'offline', 'timeout', 'rate_limited', 'server_error', 'unauthenticated'];
const step = fc.oneof(
  fc.record({ add: addition }),
  fc.record({ reopen: tab }),
  fc.record({ fault: fc.constantFrom(...faults) }),
  fc.record({ wait: fc.oneof(fc.nat(12), fc.nat(3000)) }),
);

test('whatever fails, each item ends up with the server or visibly refused', async () => {
  await fc.assert(
    fc.asyncProperty(fc.array(step, { minLength: 10, maxLength: 40 }), async (steps) => {
      const world = createWorld();
      for (const next of steps) {
        if ('add' in next) world.add(next.add);
        if ('reopen' in next) world.reopen(next.reopen);
        if ('fault' in next) world.fault = next.fault;
        if ('wait' in next) await jest.advanceTimersByTimeAsync(next.wait);
      }
      await world.recover();

      const idsOf = (items) => items.map(({ id }) => id).sort();
      const added = (payload) => idsOf(world.added.filter((item) => item.payload === payload));
      const { items } = world.tabs[0].outbox.queue.getState();
      expect([...world.received.keys()].sort()).toEqual(added('good'));
      expect(idsOf(items.filter(({ refusal }) => refusal))).toEqual(added('bad'));
      expect(world.stored.size).toBe(added('bad').length);
    }),
  );
});

test('what was queued offline arrives oldest first', async () => {
  await fc.assert(
    fc.asyncProperty(fc.array(addition), async (additions) => {
      const world = createWorld();
      world.fault = 'offline';
      additions.forEach(world.add);
      await world.recover();

      const good = world.added.filter(({ payload }) => payload === 'good');
      expect([...world.received.values()]).toEqual(good.map(({ at }) => at).sort());
    }),
    { numRuns: 30 },
  );
});

test('an item that is damaged, or from a later version, is left alone and holds up nothing', async () => {
  const world = createWorld();
  world.stored.set('outbox/ramesh/a', '{"version":1,"id"');
  world.stored.set('outbox/ramesh/b', '{"version":2}');
  world.add({ tab: 0, kind: 0, payload: 'good', minutesAgo: 0 });
  await world.recover();

  expect(world.received.size).toBe(1);
  expect([...world.stored.keys()]).toEqual(['outbox/ramesh/a', 'outbox/ramesh/b']);
});
