import { useMemo } from 'react';

import { useAppStore } from '../context';
import { getDocumentKey } from '../lib/documents';

export function useIsDownloaded(documentRef) {
  return useAppStore('downloads', (state) => getDocumentKey(documentRef) in state.downloadsByKey);
}

/** Lists the saved details of each download, latest first. */
export function useDownloadedDocuments() {
  const downloadsByKey = useAppStore('downloads', (state) => state.downloadsByKey);
  const documentsByKey = useAppStore('documents', (state) => state.documentsByKey);
  return useMemo(
    () =>
      Object.values(downloadsByKey)
        .sort((a, b) => b.downloadedAt - a.downloadedAt)
        .map((download) => documentsByKey[getDocumentKey(download)])
        .filter(Boolean),
    [downloadsByKey, documentsByKey],
  );
}

export function useDownloadedMaterials() {
  const documents = useDownloadedDocuments();
  return useMemo(() => documents.filter(({ kind }) => kind === 'material'), [documents]);
}
