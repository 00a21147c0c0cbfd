import { createStore } from 'zustand';

import { getDocumentKey } from '../lib/documents';
import { omitKey } from '../lib/objects';

/**
 * What is being fetched now. A task is an unfinished download, as `{document, controller, error}`;
 * it runs while `error` is null. `sharedTransfers` belongs to `cacheFile` and is not reactive.
 */
export function createTransfersStore() {
  return createStore((set, get) => ({
    percentsByFileKey: {},
    tasksByKey: {},
    sharedTransfers: new Map(),

    reportProgress({ fileKey, sizeBytes }, receivedBytes) {
      const percent = sizeBytes ? Math.floor((100 * receivedBytes) / sizeBytes) : 0;
      set({ percentsByFileKey: { ...get().percentsByFileKey, [fileKey]: percent } });
    },
    clearProgress: ({ fileKey }) =>
      set({ percentsByFileKey: omitKey(get().percentsByFileKey, fileKey) }),

    saveTask: (task) =>
      set({ tasksByKey: { ...get().tasksByKey, [getDocumentKey(task.document)]: task } }),

    /** Aborts the task if it still runs. */
    removeTask(documentRef) {
      const documentKey = getDocumentKey(documentRef);
      get().tasksByKey[documentKey]?.controller.abort();
      set({ tasksByKey: omitKey(get().tasksByKey, documentKey) });
    },
  }));
}
