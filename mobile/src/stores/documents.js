import { replaceEqualDeep } from '@tanstack/react-query';

import { createPersistedStore } from './createPersistedStore';
import { getDocumentKey } from '../lib/documents';

/** The details of each document that the library refers to, so that it displays offline. */
export function createDocumentsStore(files) {
  return createPersistedStore({
    files,
    name: 'documents',
    initialState: { documentsByKey: {} },
    createActions: (set) => ({
      /** Merges, so that a list item does not remove the fields of a saved detail response. */
      saveDocument: (document) =>
        set((state) => {
          const documentKey = getDocumentKey(document);
          const previousDocument = state.documentsByKey[documentKey];
          const mergedDocument = replaceEqualDeep(previousDocument, {
            ...previousDocument,
            ...document,
          });
          return mergedDocument === previousDocument
            ? state
            : { documentsByKey: { ...state.documentsByKey, [documentKey]: mergedDocument } };
        }),

      /** Removes every document whose key is not in the set `documentKeys`. */
      retainDocuments: (documentKeys) =>
        set((state) => {
          const entries = Object.entries(state.documentsByKey);
          const retainedEntries = entries.filter(([documentKey]) => documentKeys.has(documentKey));
          return retainedEntries.length === entries.length
            ? state
            : { documentsByKey: Object.fromEntries(retainedEntries) };
        }),
    }),
  });
}
