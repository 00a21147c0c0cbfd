import { useQuery } from '@tanstack/react-query';

import { useDependencies } from '../context';

/** Returns the URI of a local file, or undefined while it resolves or without `localPath`. */
export function useFileUri(localPath) {
  const { files } = useDependencies().services;
  return useQuery({
    queryKey: ['fileUri', localPath],
    queryFn: () => files.getUri(localPath),
    enabled: Boolean(localPath),
    staleTime: 'static',
  }).data;
}
