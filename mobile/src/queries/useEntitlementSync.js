import { useQuery } from '@tanstack/react-query';

import { useProcessingProductIds } from './entitlements';
import { useCurrentUser, useDependencies, useIsOnline } from '../context';
import { syncEntitlements } from '../operations/entitlements';

const RECEIPT_RETRY_INTERVAL_MS = 60_000;

/** Syncs on mount, sign-in, reconnection and return to the foreground, and polls for payments. */
export function useEntitlementSync() {
  const dependencies = useDependencies();
  const hasQueuedReceipts = useProcessingProductIds().length > 0;
  const isOnline = useIsOnline();
  useQuery({
    queryKey: ['entitlements', useCurrentUser()?.id],
    queryFn: () => syncEntitlements(dependencies),
    staleTime: 0,
    refetchOnWindowFocus: 'always',
    refetchOnReconnect: 'always',
    refetchInterval: hasQueuedReceipts && isOnline && RECEIPT_RETRY_INTERVAL_MS,
  });
}
