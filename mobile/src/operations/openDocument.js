import { createTemporaryPath } from './documentFiles';
import { getDownload, removeDownload } from './downloads';
import { recordOpen } from './quota';
import { cacheFile, evictCachedFile, isFileCached, reserveCacheEntry } from './readCache';
import { fetchCurrentDocument, saveDocument } from './savedDocuments';
import { transferFile } from './transferFile';
import { rejectOnAbort, rejectOnTimeout } from '../lib/cancellation';
import { isPublicDocument } from '../lib/documents';
import { AppError, isLimitError } from '../lib/errors';

const DOWNLOAD_OPEN_TIMEOUT_MS = 1000;
const MIN_PDF_TO_PREVIEW_RATIO = 2;

/** Resolves with null without a download. A record whose file is gone or truncated is removed. */
async function findIntactDownload(dependencies, documentRef) {
  const { files, network } = dependencies.services;
  const download = getDownload(dependencies, documentRef);
  if (!download) {
    return null;
  }
  if ((await files.getSize(download.localPath)) === download.sizeBytes) {
    return download;
  }
  await removeDownload(dependencies, documentRef);
  if (!network.getIsOnline()) {
    throw new AppError('download_missing', `localPath ${download.localPath} is missing`);
  }
  return null;
}

/** Only the daily limit blocks opening a download: a slow server or a takedown does not. */
async function recordDownloadOpen(dependencies, documentRef) {
  if (!dependencies.services.network.getIsOnline()) {
    return;
  }
  try {
    await rejectOnTimeout(recordOpen(dependencies, documentRef), DOWNLOAD_OPEN_TIMEOUT_MS);
  } catch (error) {
    if (isLimitError(error)) {
      throw error;
    }
  }
}

async function isPreviewUseful(dependencies, document, page) {
  return (
    page === 1 &&
    document.previewKey !== null &&
    document.sizeBytes > MIN_PDF_TO_PREVIEW_RATIO * document.previewSizeBytes &&
    !(await isFileCached(dependencies, document))
  );
}

/** Resolves with null on failure, because the PDF can still load. */
function fetchPreviewUri(dependencies, document, { directory, signal }) {
  const file = { fileKey: document.previewKey, sizeBytes: document.previewSizeBytes };
  const path = `${directory}/${file.fileKey}`;
  return transferFile(dependencies, file, path, { signal, retryDelaysMs: [] }).then(
    () => dependencies.services.files.getUri(path),
    () => null,
  );
}

async function fetchPdf(dependencies, document, { directory, signal }) {
  if (isPublicDocument(document)) {
    await reserveCacheEntry(dependencies, document);
    return cacheFile(dependencies, document, signal);
  }
  const path = `${directory}/${document.fileKey}`;
  await transferFile(dependencies, document, path, { signal });
  return path;
}

async function loadPdf(dependencies, documentRef, options) {
  const { files } = dependencies.services;
  const download = await findIntactDownload(dependencies, documentRef);
  if (download) {
    await recordDownloadOpen(dependencies, documentRef);
    return { uri: await files.getUri(download.localPath), download };
  }
  const [document] = await rejectOnAbort(
    Promise.all([
      fetchCurrentDocument(dependencies, documentRef),
      recordOpen(dependencies, documentRef),
    ]),
    options.signal,
  );
  if (await isPreviewUseful(dependencies, document, options.page)) {
    // The PDF waits, so that the preview has all of the bandwidth.
    options.onPreview(await fetchPreviewUri(dependencies, document, options));
  }
  const path = await fetchPdf(dependencies, document, options);
  if (document.status === 'approved') {
    saveDocument(dependencies, document);
  }
  return { uri: await files.getUri(path), download: null };
}

/**
 * Loads a document for one pane. `filePromise` resolves with the local `uri` of its PDF and the
 * `download` that owns it, if any. `onPreview(uri)` may run before that. `closeDocument` stops the
 * transfer and deletes the preview, and the PDF of a streamed key or an unapproved item.
 */
export function openDocument(dependencies, documentRef, { page, onPreview }) {
  const { files } = dependencies.services;
  const controller = new AbortController();
  const directory = createTemporaryPath(dependencies);
  const options = { page, onPreview, directory, signal: controller.signal };
  const filePromise = loadPdf(dependencies, documentRef, options);

  async function closeDocument() {
    controller.abort();
    await Promise.allSettled([filePromise]);
    await files.deleteDirectory(directory);
  }

  return { filePromise, closeDocument };
}

/** Deletes the local copies of a PDF that did not display, if the server still has the document. */
export async function discardDamagedFile(dependencies, documentRef) {
  const document = await fetchCurrentDocument(dependencies, documentRef).catch(() => null);
  if (document && dependencies.services.network.getIsOnline()) {
    await removeDownload(dependencies, documentRef);
    await evictCachedFile(dependencies, document.fileKey);
  }
}
