import { useDependencies } from '../context';
import { useSignedInCheck } from './account';
import { UNREAD_QUERY_KEY } from './unread';
import { useInvalidatingMutation } from './useInvalidatingMutation';
import { usePagedQuery } from './usePagedQuery';
import { REQUESTS_QUERY_KEY } from '../api/queryKeys';

const BLOCKS_QUERY_KEY = ['blocks'];
const AFFECTED_QUERY_KEYS = [BLOCKS_QUERY_KEY, REQUESTS_QUERY_KEY, UNREAD_QUERY_KEY];

/** Each item's `id` is the blocked user's. */
export function useBlockedUsers() {
  const { api } = useDependencies();
  return usePagedQuery({
    queryKey: BLOCKS_QUERY_KEY,
    fetchPage: async (cursor) => {
      const page = await api.listBlocks(cursor);
      return { ...page, items: page.items.map((block) => ({ ...block, id: block.userId })) };
    },
    enabled: useSignedInCheck(),
  });
}

export function useBlockUser() {
  return useInvalidatingMutation(useDependencies().api.blockUser, AFFECTED_QUERY_KEYS);
}

export function useUnblockUser() {
  return useInvalidatingMutation(useDependencies().api.unblockUser, AFFECTED_QUERY_KEYS);
}
