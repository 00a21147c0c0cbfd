import { useQuery } from '@tanstack/react-query';

import { useCurrentUser, useDependencies } from '../context';
import { selectCurrentUser } from '../stores/session';

/** Keeps the saved user current, so that a new role or name reaches the phone. */
export function useProfileRefresh(queryOptions) {
  const { api, stores } = useDependencies();
  const userId = useCurrentUser()?.id;
  return useQuery({
    ...queryOptions,
    queryKey: ['profile', userId],
    queryFn: async () => {
      const user = await api.getProfile();
      const session = stores.session.getState();
      if (selectCurrentUser(session)?.id === user.id) {
        session.updateSession({ user });
      }
      return user;
    },
    enabled: useSignedInCheck(),
  });
}

/**
 * Returns the `enabled` option of a query that needs a token. It reads the store at fetch time,
 * so a refetch between sign-out and the next render sends nothing.
 */
export function useSignedInCheck() {
  const { stores } = useDependencies();
  const isSignedIn = useCurrentUser() !== null;
  return () => isSignedIn && selectCurrentUser(stores.session.getState()) !== null;
}

export function useLegalDocument(slug) {
  const { api } = useDependencies();
  return useQuery({ queryKey: ['legal', slug], queryFn: () => api.getLegalDocument(slug) });
}
