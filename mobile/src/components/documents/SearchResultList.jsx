import WifiOff from 'lucide-react-native/icons/wifi-off';

import { useIsOnline } from '../../context';
import { Banner, EmptyState, List, SkeletonRows } from '../../ui';
import { loadNextPage, NextPageStatus } from '../PagedList';
import { ErrorState, RetryBanner, RetryLink } from '../QueryStates';

function SearchBanner({ search: { status, materials, query } }) {
  const isOnline = useIsOnline();
  if (status === 'offline') {
    return (
      <Banner
        icon={WifiOff}
        text="You're offline. Searching your downloads only."
        action={isOnline && <RetryLink onRetry={query.refetch} />}
      />
    );
  }
  const hasHiddenError = status === 'error' && materials.length > 0;
  return hasHiddenError && <RetryBanner error={query.error} onRetry={query.refetch} />;
}

function NoResults({ search: { status, query }, emptyState }) {
  switch (status) {
    case 'loading':
      return <SkeletonRows />;
    case 'error':
      return <ErrorState error={query.error} onRetry={query.refetch} />;
    case 'offline':
      return (
        <EmptyState
          icon={WifiOff}
          tone="warning"
          title="No downloads match"
          message="Connect to search the whole catalogue."
        />
      );
    default:
      return emptyState;
  }
}

/** Lists a `useMaterialSearch` result. `emptyState` shows when the server found nothing. */
export function SearchResultList({ search, header, footer, emptyState, ...listProps }) {
  const { status, materials, query } = search;
  const isLoaded = status === 'loaded';
  return (
    <List
      items={materials}
      header={
        <>
          <SearchBanner search={search} />
          {header}
        </>
      }
      footer={isLoaded && (query.hasNextPage ? <NextPageStatus query={query} /> : footer)}
      emptyState={<NoResults search={search} emptyState={emptyState} />}
      onRefresh={query.refetch}
      onEndReached={() => isLoaded && loadNextPage(query)}
      {...listProps}
    />
  );
}
