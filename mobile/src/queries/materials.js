import { keepPreviousData } from '@tanstack/react-query';

import { CATALOGUE_QUERY_KEY } from '../api/queryKeys';
import { useDependencies } from '../context';
import { usePagedQuery } from './usePagedQuery';

/** `params` are those of `GET /materials`. The previous results stay until the new ones arrive. */
export function useMaterialList(params, { isEnabled = true } = {}) {
  const { api } = useDependencies();
  return usePagedQuery({
    queryKey: [...CATALOGUE_QUERY_KEY, 'materials', params],
    fetchPage: (cursor, signal) => api.listMaterials({ ...params, cursor }, signal),
    placeholderData: keepPreviousData,
    refetchOnWindowFocus: false,
    enabled: isEnabled,
  });
}

export function useTrendingMaterials(params) {
  const { api } = useDependencies();
  return usePagedQuery({
    queryKey: [...CATALOGUE_QUERY_KEY, 'trending', params],
    fetchPage: (cursor) => api.listTrendingMaterials({ ...params, cursor }),
  });
}
