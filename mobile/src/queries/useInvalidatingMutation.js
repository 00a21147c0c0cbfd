import { useMutation, useQueryClient } from '@tanstack/react-query';

import { invalidateQueryKeys } from '../api/queryKeys';

const STALE_DATA_STATUSES = [404, 409];

/**
 * Returns a mutation that refetches `queryKeys` in the background after a success, and after a 404
 * or 409, which mean that the screen showed stale data.
 */
export function useInvalidatingMutation(mutationFn, queryKeys, mutationOptions) {
  const queryClient = useQueryClient();
  return useMutation({
    ...mutationOptions,
    mutationFn: (variables) => mutationFn(variables),
    onSettled: (_, error) => {
      if (!error || STALE_DATA_STATUSES.includes(error.status)) {
        invalidateQueryKeys(queryClient, queryKeys);
      }
    },
  });
}
