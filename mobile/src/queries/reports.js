import { useDependencies } from '../context';
import { MODERATION_QUERY_KEY } from './moderation';
import { useInvalidatingMutation } from './useInvalidatingMutation';

export function useCreateReport() {
  return useInvalidatingMutation(useDependencies().api.createReport, [MODERATION_QUERY_KEY]);
}
