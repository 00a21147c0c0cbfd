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

/** Lists `{documentKey, lastPage, updatedAt}`, latest first. */
export function listRecentReads(progressByKey) {
  return Object.entries(progressByKey)
    .map(([documentKey, progress]) => ({ ...progress, documentKey }))
    .sort((a, b) => b.updatedAt - a.updatedAt);
}
