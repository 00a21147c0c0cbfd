import { USAGE_QUERY_KEY } from '../api/queryKeys';
import { isLimitError } from '../lib/errors';

/** Only materials count. Solutions and keys need no grant. */
async function recordUsage({ queryClient }, { kind, id }, postUsage) {
  if (kind !== 'material') {
    return;
  }
  try {
    queryClient.setQueryData(USAGE_QUERY_KEY, await postUsage(id));
  } catch (error) {
    if (isLimitError(error)) {
      queryClient.invalidateQueries({ queryKey: USAGE_QUERY_KEY });
    }
    throw error;
  }
}

export function recordOpen(dependencies, documentRef) {
  return recordUsage(dependencies, documentRef, dependencies.api.recordOpen);
}

export function recordDownload(dependencies, documentRef) {
  return recordUsage(dependencies, documentRef, dependencies.api.recordDownload);
}
