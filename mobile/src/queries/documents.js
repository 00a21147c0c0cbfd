import { skipToken, useQuery } from '@tanstack/react-query';

import { useAppStore, useDependencies } from '../context';
import { getDocumentKey } from '../lib/documents';
import { getDocumentQueryOptions } from '../operations/savedDocuments';

const SKIPPED_QUERY_OPTIONS = { queryKey: ['noDocument'], queryFn: skipToken };

function useSavedDocument(documentRef) {
  return useAppStore('documents', (state) =>
    documentRef ? state.documentsByKey[getDocumentKey(documentRef)] : undefined,
  );
}

/**
 * Queries the details of a material, solution or key, or nothing when `documentRef` is null.
 * `data` is the device's saved copy until the server answers, and after it removes the document.
 */
export function useDocument(documentRef) {
  const dependencies = useDependencies();
  const savedDocument = useSavedDocument(documentRef);
  const { data, error, isFetching, refetch } = useQuery(
    documentRef ? getDocumentQueryOptions(dependencies, documentRef) : SKIPPED_QUERY_OPTIONS,
  );
  return { data: data ?? savedDocument, error, isFetching, refetch };
}
