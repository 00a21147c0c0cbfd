import { useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';

import { useDependencies } from '../context';
import { useSignedInCheck } from './account';
import { UNREAD_QUERY_KEY } from './unread';
import { useInvalidatingMutation } from './useInvalidatingMutation';
import { usePagedQuery } from './usePagedQuery';
import { REQUESTS_QUERY_KEY } from '../api/queryKeys';
import { postReply, postRequest } from '../operations/posts';

export const FEED_QUERY_KEY = [...REQUESTS_QUERY_KEY, 'feed'];

const FEED_STALE_TIME_MS = 60_000;

/** Returns the prefix of the queries of one request and its replies. */
export function getThreadQueryKey(requestId) {
  return [...REQUESTS_QUERY_KEY, 'thread', requestId];
}

/** `params` are those of `GET /requests`. A feed under another screen defers its refetch. */
export function useRequestFeed(params) {
  const { api } = useDependencies();
  const checkSignedIn = useSignedInCheck();
  const isPublicFeed = !params.isMine && !params.isUnread;
  return usePagedQuery({
    queryKey: [...FEED_QUERY_KEY, params],
    fetchPage: (cursor, signal) => api.listRequests({ ...params, cursor }, signal),
    staleTime: FEED_STALE_TIME_MS,
    enabled: useIsFocused() && (isPublicFeed || checkSignedIn),
  });
}

/** `data` becomes undefined after a 404, so that a removed request leaves the screen. */
export function useRequest(requestId, { isEnabled = true } = {}) {
  const { api } = useDependencies();
  const { data, dataUpdatedAt, error, refetch } = useQuery({
    queryKey: [...getThreadQueryKey(requestId), 'request'],
    queryFn: () => api.getRequest(requestId),
    staleTime: 0,
    enabled: isEnabled,
  });
  return { data: error?.status === 404 ? undefined : data, dataUpdatedAt, error, refetch };
}

export function useReplies(requestId) {
  const { api } = useDependencies();
  return usePagedQuery({
    queryKey: [...getThreadQueryKey(requestId), 'replies'],
    fetchPage: (cursor) => api.listReplies(requestId, cursor),
    staleTime: 0,
  });
}

/** Clears the thread's badge after each response of `useRequest` that shows it unread. */
export function useMarkThreadSeen({ data: request, dataUpdatedAt }) {
  const { api } = useDependencies();
  const { mutate } = useInvalidatingMutation(api.markThreadSeen, [
    UNREAD_QUERY_KEY,
    FEED_QUERY_KEY,
  ]);
  const unreadRequestId = useIsFocused() && request?.isUnread ? request.id : null;

  useEffect(() => {
    if (unreadRequestId) {
      mutate(unreadRequestId);
    }
  }, [mutate, unreadRequestId, dataUpdatedAt]);
}

export function usePostRequest(mutationOptions) {
  const dependencies = useDependencies();
  return useInvalidatingMutation(
    (content) => postRequest(dependencies, content),
    [FEED_QUERY_KEY],
    mutationOptions,
  );
}

export function usePostReply(requestId, mutationOptions) {
  const dependencies = useDependencies();
  return useInvalidatingMutation(
    (content) => postReply(dependencies, requestId, content),
    [REQUESTS_QUERY_KEY],
    mutationOptions,
  );
}

export function useFulfilRequest() {
  return useInvalidatingMutation(useDependencies().api.fulfilRequest, [REQUESTS_QUERY_KEY]);
}

export function useCloseRequest() {
  return useInvalidatingMutation(useDependencies().api.closeRequest, [REQUESTS_QUERY_KEY]);
}
