import { DAY } from '@dilasa/core/time';
import { expect, test } from '@jest/globals';
import { dehydrate, QueryClient, QueryObserver } from '@tanstack/react-query';
import { shouldDehydrateQuery } from '@/api/device-cache';

function createClientWithQuery(ageInDays) {
  const client = new QueryClient();
  client.setQueryData(['order'], {}, { updatedAt: Date.now() - ageInDays * DAY });
  return client;
}

const countStoredQueries = (client) => dehydrate(client, { shouldDehydrateQuery }).queries.length;

test('an unobserved query is stored for 30 days', () => {
  expect(countStoredQueries(createClientWithQuery(29))).toBe(1);
  expect(countStoredQueries(createClientWithQuery(31))).toBe(0);
});

test('an observed query is stored at any age', () => {
  const client = createClientWithQuery(31);
  new QueryObserver(client, { queryKey: ['order'], staleTime: Infinity }).subscribe(() => {});

  expect(countStoredQueries(client)).toBe(1);
});
