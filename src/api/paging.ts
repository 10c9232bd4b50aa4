import type { Page } from '@dilasa/core/api';

const NO_CURSOR: { initialPageParam: string | undefined } = { initialPageParam: undefined };

/** How an infinite query walks one of the server's lists. */
export const byCursor = {
  ...NO_CURSOR,
  getNextPageParam: <Last extends Page<unknown>>(last: Last) => last.nextCursor,
};

/** The items of every page fetched so far. */
export const itemsOf = <Item>(data: { pages: Page<Item>[] } | undefined) =>
  data?.pages.flatMap((page) => page.items) ?? [];
