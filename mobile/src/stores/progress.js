import { createPersistedStore } from './createPersistedStore';
import { getDocumentKey } from '../lib/documents';

/** The last-read page of each document, as `{lastPage, updatedAt}`. */
export function createProgressStore(files) {
  return createPersistedStore({
    files,
    name: 'progress',
    initialState: { progressByKey: {} },
    createActions: (set) => ({
      saveProgress: (documentRef, lastPage) =>
        set((state) => ({
          progressByKey: {
            ...state.progressByKey,
            [getDocumentKey(documentRef)]: { lastPage, updatedAt: Date.now() },
          },
        })),
    }),
  });
}
