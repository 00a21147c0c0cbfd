import { useQuery } from '@tanstack/react-query';

import { USAGE_QUERY_KEY } from '../api/queryKeys';
import { useDependencies } from '../context';

const MIN_REFETCH_INTERVAL_MS = 5 * 60_000;
const DAY_MS = 24 * 60 * 60_000;

/** Refetches when the quota resets, for a student who reads through midnight. */
function getRefetchIntervalMs({ state }) {
  if (!state.data) {
    return false;
  }
  const timeUntilResetMs = Date.parse(state.data.resetsAt) - state.dataUpdatedAt;
  return Math.min(Math.max(timeUntilResetMs, MIN_REFETCH_INTERVAL_MS), DAY_MS);
}

export function useUsage() {
  const { api } = useDependencies();
  return useQuery({
    queryKey: USAGE_QUERY_KEY,
    queryFn: () => api.getUsage(),
    refetchInterval: getRefetchIntervalMs,
  });
}
