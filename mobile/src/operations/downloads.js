import { createTemporaryPath, DOWNLOADS_DIRECTORY } from './documentFiles';
import { recordDownload } from './quota';
import { cacheFile, hasCacheEntry } from './readCache';
import { fetchCurrentDocument, saveDocument } from './savedDocuments';
import { throwStorageError, transferFile } from './transferFile';
import { rejectOnAbort, throwIfAborted } from '../lib/cancellation';
import { getDocumentKey, isPublicDocument } from '../lib/documents';
import { AppError } from '../lib/errors';

const FREE_SPACE_FACTOR = 2;

function getDownloadDirectory(kind) {
  return `${DOWNLOADS_DIRECTORY}/${kind}`;
}

export function getDownload({ stores }, documentRef) {
  return stores.downloads.getState().downloadsByKey[getDocumentKey(documentRef)];
}

async function checkFreeSpace({ services }, { sizeBytes }) {
  const freeBytes = await services.files.getFreeBytes();
  const requiredBytes = FREE_SPACE_FACTOR * sizeBytes;
  if (freeBytes < requiredBytes) {
    throw new AppError(
      'not_enough_space',
      `expected ${requiredBytes} free bytes, got ${freeBytes}`,
    );
  }
}

/** A file that was read is copied out of the cache, because a reader may still display it. */
async function writeDownloadFile(dependencies, document, localPath, signal) {
  const { files } = dependencies.services;
  if (!isPublicDocument(document)) {
    await transferFile(dependencies, document, localPath, { signal });
    return;
  }
  const cachePath = await cacheFile(dependencies, document, signal);
  const isCopyRequired = hasCacheEntry(dependencies, document.fileKey);
  const sourcePath = isCopyRequired ? createTemporaryPath(dependencies) : cachePath;
  try {
    if (isCopyRequired) {
      await files.importFile(await files.getUri(cachePath), sourcePath);
    }
    await files.moveFile(sourcePath, localPath);
  } catch (error) {
    await files.deleteFile(sourcePath);
    throwStorageError(error);
  }
}

async function storeDownload(dependencies, document, signal) {
  const { services, stores } = dependencies;
  const { kind, id, fileKey, sizeBytes } = document;
  const localPath = `${getDownloadDirectory(kind)}/${fileKey}`;
  const previousPath = getDownload(dependencies, document)?.localPath;
  if (previousPath === localPath) {
    return;
  }
  await writeDownloadFile(dependencies, document, localPath, signal);
  if (signal.aborted) {
    await services.files.deleteFile(localPath);
  }
  throwIfAborted(signal);

  saveDocument(dependencies, document);
  const download = { kind, id, fileKey, localPath, sizeBytes, downloadedAt: Date.now() };
  stores.downloads.getState().addDownload(download);
  if (previousPath) {
    await services.files.deleteFile(previousPath);
  }
}

/**
 * Downloads the current file of `document`, and replaces an earlier download of it. It never
 * rejects: it resolves with whether it succeeded, and a failure stays in the task as `error`.
 */
export async function downloadDocument(dependencies, document) {
  const { tasksByKey, saveTask, removeTask } = dependencies.stores.transfers.getState();
  if (tasksByKey[getDocumentKey(document)]?.error === null) {
    return false;
  }
  const task = { document, controller: new AbortController(), error: null };
  const { signal } = task.controller;
  saveTask(task);
  try {
    await checkFreeSpace(dependencies, document);
    const [currentDocument] = await rejectOnAbort(
      Promise.all([
        fetchCurrentDocument(dependencies, document),
        recordDownload(dependencies, document),
      ]),
      signal,
    );
    saveTask({ ...task, document: currentDocument });
    await storeDownload(dependencies, currentDocument, signal);
    removeTask(document);
    return true;
  } catch (error) {
    if (!signal.aborted) {
      saveTask({ ...task, error });
    }
    return false;
  }
}

/** Downloads one at a time until one fails or is cancelled. Resolves with that one, or null. */
export async function downloadDocuments(dependencies, documents) {
  for (const document of documents) {
    if (!getDownload(dependencies, document) && !(await downloadDocument(dependencies, document))) {
      return document;
    }
  }
  return null;
}

/** Stops a running download, or dismisses a failed one. */
export function cancelDownload({ stores }, documentRef) {
  stores.transfers.getState().removeTask(documentRef);
}

/** Deletes the file. The document's notes, bookmarks and progress stay. */
export async function removeDownload(dependencies, documentRef) {
  cancelDownload(dependencies, documentRef);
  const download = getDownload(dependencies, documentRef);
  if (download) {
    await dependencies.services.files.deleteFile(download.localPath);
    dependencies.stores.downloads.getState().removeDownload(documentRef);
  }
}

/** Cancels and deletes every key download, including a file that a kill left without a record. */
export async function removeKeyDownloads(dependencies) {
  const { services, stores } = dependencies;
  const keyRefs = [
    ...Object.values(stores.transfers.getState().tasksByKey).map(({ document }) => document),
    ...Object.values(stores.downloads.getState().downloadsByKey),
  ].filter(({ kind }) => kind === 'key');
  await Promise.all(keyRefs.map((keyRef) => removeDownload(dependencies, keyRef)));
  await services.files.deleteDirectory(getDownloadDirectory('key'));
}
