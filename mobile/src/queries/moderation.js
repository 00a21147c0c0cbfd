import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';

import { useDependencies } from '../context';
import { useSignedInCheck } from './account';
import { usePagedQuery } from './usePagedQuery';

export const MODERATION_QUERY_KEY = ['moderation'];

/** Other moderators change this data, so it refetches whenever its screen regains focus. */
function useModerationQueryOptions(...keyParts) {
  const checkSignedIn = useSignedInCheck();
  const isFocused = useIsFocused();
  return {
    queryKey: [...MODERATION_QUERY_KEY, ...keyParts],
    staleTime: 0,
    enabled: isFocused && checkSignedIn,
  };
}

/** Lists what awaits a decision, oldest first. A null `kind` lists every kind. */
export function useModerationQueue(kind = null) {
  const { api } = useDependencies();
  return usePagedQuery({
    ...useModerationQueryOptions('queue', kind),
    fetchPage: (cursor) => api.listModerationItems({ kind, cursor }),
    placeholderData: keepPreviousData,
  });
}

export function useModerationItem(itemId) {
  const { api } = useDependencies();
  return useQuery({
    ...useModerationQueryOptions('item', itemId),
    queryFn: () => api.getModerationItem(itemId),
    // A form must not take its default values from an earlier visit.
    gcTime: 0,
  });
}

export function useSuspendedUsers() {
  const { api } = useDependencies();
  return usePagedQuery({
    ...useModerationQueryOptions('suspensions'),
    fetchPage: (cursor) => api.listSuspendedUsers(cursor),
  });
}
