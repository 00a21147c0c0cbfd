import { useQuery } from '@tanstack/react-query';

import { getDocumentQueryKey } from '../api/queryKeys';
import { useAppStore, useDependencies } from '../context';
import { getDocumentKey } from '../lib/documents';
import { saveDocument } from '../operations/savedDocuments';

async function fetchDocument(dependencies, { kind, id }) {
  const { api, stores } = dependencies;
  const fetchDetails = {
    material: api.getMaterial,
    solution: api.getSolution,
    key: api.getAnswerKey,
  }[kind];
  const document = { ...(await fetchDetails(id)), kind };
  if (getDocumentKey(document) in stores.documents.getState().documentsByKey) {
    saveDocument(dependencies, document);
  }
  return document;
}

export function getDocumentQueryOptions(dependencies, documentRef) {
  return {
    queryKey: getDocumentQueryKey(documentRef),
    queryFn: () => fetchDocument(dependencies, documentRef),
  };
}

export function useSavedDocument(documentRef) {
  return useAppStore('documents', (state) => state.documentsByKey[getDocumentKey(documentRef)]);
}

/**
 * Queries the details of a material, solution or key. `data` is the device's saved copy until the
 * server answers, and after the server has removed the document.
 */
export function useDocument(documentRef) {
  const dependencies = useDependencies();
  const savedDocument = useSavedDocument(documentRef);
  const { data, error, isFetching, refetch } = useQuery(
    getDocumentQueryOptions(dependencies, documentRef),
  );
  return { data: data ?? savedDocument, error, isFetching, refetch };
}
