import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { Button } from './Button';
import { ErrorBanner } from './ErrorBanner';

/** Ends a paged list that stands within a longer page, and says when fetching it failed. */
export function ShowMore({ query }: { query: UseInfiniteQueryResult }) {
  const { t } = useTranslation();
  if (query.error) return <ErrorBanner error={query.error} onRetry={() => void query.refetch()} />;
  if (!query.hasNextPage) return null;
  return (
    <Button
      size="small"
      variant="outline"
      label={t('ui.showMore')}
      busy={query.isFetchingNextPage}
      onPress={() => void query.fetchNextPage()}
    />
  );
}
