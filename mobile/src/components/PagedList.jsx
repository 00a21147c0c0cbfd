import { List, Spinner } from '../ui';
import { QueryBoundary, RetryBanner } from './QueryStates';

export function NextPageStatus({ query }) {
  if (query.isFetchingNextPage) {
    return <Spinner label="Loading more" />;
  }
  return (
    query.isFetchNextPageError && <RetryBanner error={query.error} onRetry={query.fetchNextPage} />
  );
}

export function loadNextPage(query) {
  if (query.hasNextPage && !query.isFetching && !query.isError) {
    query.fetchNextPage();
  }
}

/** A `List` of a `usePagedQuery` result, with its loading, error, refresh and next-page states. */
export function PagedList({ query, skeleton, header, ...listProps }) {
  const hasHeader = Boolean(header) || query.isRefetchError;
  return (
    <QueryBoundary query={query} skeleton={skeleton}>
      {({ items }) => (
        <List
          items={items}
          header={
            hasHeader && (
              <>
                {query.isRefetchError && (
                  <RetryBanner error={query.error} onRetry={query.refetch} />
                )}
                {header}
              </>
            )
          }
          footer={<NextPageStatus query={query} />}
          onRefresh={query.refetch}
          onEndReached={() => loadNextPage(query)}
          {...listProps}
        />
      )}
    </QueryBoundary>
  );
}
