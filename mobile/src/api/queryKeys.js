// The query keys that operations use as well as hooks. Other keys stay beside their hooks.

/** The prefix of every query that returns materials, solutions, answer keys or courses. */
export const CATALOGUE_QUERY_KEY = ['catalogue'];

export const USAGE_QUERY_KEY = ['usage'];

export function getDocumentQueryKey({ kind, id }) {
  return [...CATALOGUE_QUERY_KEY, 'documents', kind, id];
}
