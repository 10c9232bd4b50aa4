import { FlashList, type ListRenderItem } from '@shopify/flash-list';
import type { InfiniteData, UseInfiniteQueryResult } from '@tanstack/react-query';
import { useCallback, useMemo, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import type { Page } from '@dilasa/core/api';
import { itemsOf } from '@/api/paging';
import { ErrorBanner } from './ErrorBanner';
import { LoadingState } from './LoadingState';
import { useBottomSpace } from './page-frame';
import { QueryView } from './QueryView';
import { layout } from './theme/tokens';

interface PagedListProps<Item> {
  query: UseInfiniteQueryResult<InfiniteData<Page<Item>>>;
  /** Every visible row is rendered again when this changes identity. */
  renderItem: (item: Item) => ReactElement;
  /** Remounts a cell for each item. Omit it for stateless rows, which are then recycled. */
  keyOf?: (item: Item) => string;
  /** Shown when there are no items: an `EmptyState`. */
  empty: ReactNode;
  /** Scrolls away with the list. */
  header?: ReactNode;
  /** Pass 0 when no item is focusable, so that a keyboard can scroll the list. */
  tabIndex?: 0;
}

/** A long list that fetches its next page near the end. It goes in a `<Screen scroll={false}>`. */
export function PagedList<Item>(props: PagedListProps<Item>) {
  const { query, renderItem, keyOf, empty, header, tabIndex } = props;
  const paddingBottom = useBottomSpace();
  const items = useMemo(() => itemsOf(query.data), [query.data]);
  const fetchMore = () => void query.fetchNextPage({ cancelRefetch: false });
  const renderCell = useCallback<ListRenderItem<Item>>(
    ({ item }) => (
      <View key={keyOf?.(item)} className="pb-1.5 pt-1">
        {renderItem(item)}
      </View>
    ),
    [keyOf, renderItem],
  );

  return (
    <View className="-mx-gutter -mt-1 flex-1">
      <FlashList
        data={items}
        tabIndex={tabIndex}
        // Cells are keyed by place, or after a reorder Tab and screen readers would keep the old order.
        keyExtractor={(_, place) => String(place)}
        renderItem={renderCell}
        ListHeaderComponent={header ? <View className="gap-3 pb-2 pt-1">{header}</View> : null}
        ListEmptyComponent={<QueryView query={query}>{() => empty}</QueryView>}
        ListFooterComponent={
          query.isFetchingNextPage ? (
            <LoadingState />
          ) : (
            <ErrorBanner error={query.isFetchNextPageError && query.error} onRetry={fetchMore} />
          )
        }
        onEndReached={query.hasNextPage ? fetchMore : undefined}
        onEndReachedThreshold={1}
        // The most urgent item arrives at the top, and must not be kept above the fold.
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ paddingHorizontal: layout.gutter, paddingBottom }}
      />
    </View>
  );
}
