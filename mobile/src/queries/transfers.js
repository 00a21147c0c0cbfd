import { useAppStore } from '../context';
import { getDocumentKey } from '../lib/documents';

/** Returns how much of a file has arrived, from 0 to 100. It is 0 outside a transfer. */
export function useTransferPercent(fileKey) {
  return useAppStore('transfers', (state) => state.percentsByFileKey[fileKey] ?? 0);
}

/** Returns the running or failed download of a document, or undefined. */
export function useDownloadTask(documentRef) {
  return useAppStore('transfers', (state) => state.tasksByKey[getDocumentKey(documentRef)]);
}

/** Returns the record of a document's complete download, or undefined. */
export function useDownload(documentRef) {
  return useAppStore('downloads', (state) => state.downloadsByKey[getDocumentKey(documentRef)]);
}
