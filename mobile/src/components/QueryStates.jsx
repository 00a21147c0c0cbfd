import { useMutation } from '@tanstack/react-query';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import SearchX from 'lucide-react-native/icons/search-x';
import WifiOff from 'lucide-react-native/icons/wifi-off';

import { useIsOnline } from '../context';
import { isConnectionError } from '../lib/errors';
import { getErrorText } from '../lib/errorText';
import {
  Banner,
  Button,
  EmptyState,
  goBack,
  LinkButton,
  ScrollArea,
  SkeletonRows,
  Spinner,
} from '../ui';

/** A query that has data keeps its error during a refetch, so the control shows the progress. */
function useRetry(onRetry) {
  return useMutation({ mutationFn: async () => onRetry() });
}

export function RetryLink({ onRetry }) {
  const { isPending, mutate } = useRetry(onRetry);
  return isPending ? (
    <Spinner label="Trying again" />
  ) : (
    <LinkButton label="Try again" onPress={mutate} />
  );
}

/** Explains why content did not load, with a retry. `children` are further buttons. */
export function ErrorState({ error, onRetry, isCompact, children }) {
  const retry = useRetry(onRetry);
  if (error.status === 404) {
    return (
      <EmptyState
        icon={SearchX}
        isCompact={isCompact}
        title="No longer available"
        message={getErrorText(error)}
      >
        {children ?? <Button label="Go back" onPress={goBack} />}
      </EmptyState>
    );
  }
  const appearance = isConnectionError(error)
    ? { icon: WifiOff, tone: 'warning', title: 'No connection' }
    : { icon: CircleAlert, tone: 'error', title: "This didn't load" };
  return (
    <EmptyState {...appearance} isCompact={isCompact} message={getErrorText(error)}>
      <Button label="Try again" isBusy={retry.isPending} onPress={retry.mutate} />
      {children}
    </EmptyState>
  );
}

/** Fills a screen with a skeleton or an error until `query` has data, then `children(data)`. */
export function QueryBoundary({ query, skeleton = <SkeletonRows />, children }) {
  if (query.data !== undefined) {
    return children(query.data);
  }
  return (
    <ScrollArea>
      {query.error ? <ErrorState error={query.error} onRetry={query.refetch} /> : skeleton}
    </ScrollArea>
  );
}

export function RetryBanner({ error, onRetry }) {
  return <Banner text={getErrorText(error)} action={<RetryLink onRetry={onRetry} />} />;
}

/** Explains why a screen shows saved data instead of the server's. */
export function SavedCopyBanner({ query: { error, refetch } }) {
  if (!useIsOnline() || isConnectionError(error)) {
    return <Banner icon={WifiOff} text="You're offline. Showing what's saved on this phone." />;
  }
  if (error?.status === 404) {
    return <Banner text={`${getErrorText(error)} Anything you saved stays on this phone.`} />;
  }
  return error && <RetryBanner error={error} onRetry={refetch} />;
}
