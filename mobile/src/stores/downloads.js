import { createPersistedStore } from './createPersistedStore';
import { getDocumentKey } from '../lib/documents';
import { omitKey } from '../lib/objects';

/** Complete downloads, as `{kind, id, fileKey, localPath, sizeBytes, downloadedAt}`. */
export function createDownloadsStore(files) {
  return createPersistedStore({
    files,
    name: 'downloads',
    initialState: { downloadsByKey: {} },
    createActions: (set) => ({
      addDownload: (download) =>
        set((state) => ({
          downloadsByKey: { ...state.downloadsByKey, [getDocumentKey(download)]: download },
        })),
      removeDownload: (documentRef) =>
        set((state) => ({
          downloadsByKey: omitKey(state.downloadsByKey, getDocumentKey(documentRef)),
        })),
    }),
  });
}
