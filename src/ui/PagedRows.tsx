import type { Page } from '@dilasa/core/api';
import type { InfiniteData, UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { itemsOf } from '@/api/paging';
import { QueryView } from './QueryView';
import { RowGroup } from './RowGroup';
import { ShowMore } from './ShowMore';

interface PagedRowsProps<Item> {
  query: UseInfiniteQueryResult<InfiniteData<Page<Item>>>;
  /** Must return an element with a `key`. */
  renderRow: (item: Item) => ReactNode;
  emptyRow: ReactNode;
}

/** A paged query as a `RowGroup` within a longer page. For a full-screen list, use `PagedList`. */
export function PagedRows<Item>({ query, renderRow, emptyRow }: PagedRowsProps<Item>) {
  const items = itemsOf(query.data);
  return (
    <QueryView query={query}>
      {() => (
        <>
          <RowGroup>{items.length > 0 ? items.map(renderRow) : emptyRow}</RowGroup>
          <ShowMore query={query} />
        </>
      )}
    </QueryView>
  );
}
