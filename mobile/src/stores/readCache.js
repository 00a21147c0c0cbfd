import { createPersistedStore } from './createPersistedStore';

/** The index of the read cache: `{fileKey, sizeBytes}` entries, most recently read first. */
export function createReadCacheStore(files) {
  return createPersistedStore({
    files,
    name: 'readCache',
    initialState: { entries: [] },
    createActions: (set, get) => {
      const listOtherEntries = (fileKey) =>
        get().entries.filter((entry) => entry.fileKey !== fileKey);
      return {
        promoteEntry: ({ fileKey, sizeBytes }) =>
          set({ entries: [{ fileKey, sizeBytes }, ...listOtherEntries(fileKey)] }),
        removeEntry: (fileKey) => set({ entries: listOtherEntries(fileKey) }),
      };
    },
  });
}
