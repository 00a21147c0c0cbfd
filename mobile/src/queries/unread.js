import { useQuery } from '@tanstack/react-query';

import { useCurrentUser, useDependencies } from '../context';
import { useSignedInCheck } from './account';

export const UNREAD_QUERY_KEY = ['unread'];

const ZERO_COUNTS = { requestCount: 0, uploadCount: 0 };

/** Returns the badge counts. They are zero for a guest, and until the server answers. */
export function useUnreadCounts() {
  const { api } = useDependencies();
  const user = useCurrentUser();
  const { data } = useQuery({
    queryKey: UNREAD_QUERY_KEY,
    queryFn: () => api.getUnreadCounts(),
    enabled: useSignedInCheck(),
  });
  return (user && data) ?? ZERO_COUNTS;
}
