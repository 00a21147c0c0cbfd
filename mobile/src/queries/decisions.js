import { MODERATION_QUERY_KEY } from './moderation';
import { MY_UPLOADS_QUERY_KEY } from './uploads';
import { useInvalidatingMutation } from './useInvalidatingMutation';
import { CATALOGUE_QUERY_KEY, REQUESTS_QUERY_KEY } from '../api/queryKeys';
import { useDependencies } from '../context';

const AFFECTED_QUERY_KEYS = [
  MODERATION_QUERY_KEY,
  CATALOGUE_QUERY_KEY,
  REQUESTS_QUERY_KEY,
  MY_UPLOADS_QUERY_KEY,
];

/**
 * Returns the mutation of every decision on one item. Its variables are `{action}`, plus `reason`
 * for `reject` and `takeDown`, and `course` for `addCourse`.
 */
export function useDecision(itemId, mutationOptions) {
  const { api } = useDependencies();
  const sendersByAction = {
    approve: () => api.approveSubmission(itemId),
    reject: ({ reason }) => api.rejectSubmission(itemId, reason),
    takeDown: ({ reason }) => api.takeDownItem(itemId, reason),
    dismiss: () => api.dismissTicket(itemId),
    addCourse: ({ course }) => api.addSuggestedCourse(itemId, course),
  };
  return useInvalidatingMutation(
    (variables) => sendersByAction[variables.action](variables),
    AFFECTED_QUERY_KEYS,
    mutationOptions,
  );
}

export function useUpdateSubmission(itemId) {
  const { api } = useDependencies();
  return useInvalidatingMutation(
    (changes) => api.updateSubmission(itemId, changes),
    AFFECTED_QUERY_KEYS,
  );
}

export function useReinstateUser() {
  return useInvalidatingMutation(useDependencies().api.reinstateUser, AFFECTED_QUERY_KEYS);
}
