import { useMutation } from '@tanstack/react-query';

import { useDependencies } from '../context';
import { useSignedInCheck } from './account';
import { UNREAD_QUERY_KEY } from './unread';
import { useInvalidatingMutation } from './useInvalidatingMutation';
import { usePagedQuery } from './usePagedQuery';

export const MY_UPLOADS_QUERY_KEY = ['myUploads'];

export function useMyUploads() {
  const { api } = useDependencies();
  return usePagedQuery({
    queryKey: MY_UPLOADS_QUERY_KEY,
    fetchPage: (cursor, signal) => api.listMyUploads({ cursor }, signal),
    // Opening the list marks decisions as seen, so it must show the current ones.
    refetchOnMount: 'always',
    enabled: useSignedInCheck(),
  });
}

export function useMarkUploadsSeen() {
  return useInvalidatingMutation(useDependencies().api.markUploadsSeen, [UNREAD_QUERY_KEY]);
}

export function useCourseSuggestion() {
  const { api } = useDependencies();
  return useMutation({ mutationFn: (suggestion) => api.suggestCourse(suggestion) });
}
