// The query keys that operations use as well as hooks. Other keys stay beside their hooks.

/** The prefix of every query that returns materials, solutions, answer keys or courses. */
export const CATALOGUE_QUERY_KEY = ['catalogue'];

/** The prefix of every feed and thread query. */
export const REQUESTS_QUERY_KEY = ['requests'];

export const USAGE_QUERY_KEY = ['usage'];

export function getDocumentQueryKey({ kind, id }) {
  return [...CATALOGUE_QUERY_KEY, 'documents', kind, id];
}

export function invalidateQueryKeys(queryClient, queryKeys) {
  queryKeys.forEach((queryKey) => queryClient.invalidateQueries({ queryKey }));
}
