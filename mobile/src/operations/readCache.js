import { READ_CACHE_DIRECTORY } from './documentFiles';
import { transferFile } from './transferFile';
import { rejectOnAbort, throwIfAborted } from '../lib/cancellation';
import { sumSizeBytes } from '../lib/documents';

export const MAX_READ_CACHE_BYTES = 60 * 1024 * 1024;
// Both panes of the split reader keep their files, whatever their size.
const MIN_ENTRY_COUNT = 2;

function getCachePath(fileKey) {
  return `${READ_CACHE_DIRECTORY}/${fileKey}`;
}

export function hasCacheEntry({ stores }, fileKey) {
  return stores.readCache.getState().entries.some((entry) => entry.fileKey === fileKey);
}

export async function evictCachedFile({ services, stores }, fileKey) {
  await services.files.deleteFile(getCachePath(fileKey));
  stores.readCache.getState().removeEntry(fileKey);
}

/** Marks `file` as the most recently read, and evicts the least recently read over the limit. */
export async function reserveCacheEntry(dependencies, file) {
  const { readCache } = dependencies.stores;
  readCache.getState().promoteEntry(file);
  const entries = [...readCache.getState().entries];
  while (entries.length > MIN_ENTRY_COUNT && sumSizeBytes(entries) > MAX_READ_CACHE_BYTES) {
    await evictCachedFile(dependencies, entries.pop().fileKey);
  }
}

function startSharedTransfer(dependencies, file, path) {
  const controller = new AbortController();
  const promise = transferFile(dependencies, file, path, { signal: controller.signal });
  return { controller, promise, consumerCount: 0 };
}

export async function isFileCached({ services }, { fileKey, sizeBytes }) {
  return (await services.files.getSize(getCachePath(fileKey))) === sizeBytes;
}

/**
 * Resolves with the path of `file` in the cache, after a transfer if it is not there. Concurrent
 * callers share one transfer, which stops when the last of them aborts.
 */
export async function cacheFile(dependencies, file, signal) {
  const path = getCachePath(file.fileKey);
  if (await isFileCached(dependencies, file)) {
    return path;
  }
  throwIfAborted(signal);
  const { sharedTransfers } = dependencies.stores.transfers.getState();
  const transfer = sharedTransfers.get(path) ?? startSharedTransfer(dependencies, file, path);
  sharedTransfers.set(path, transfer);
  transfer.consumerCount += 1;
  try {
    await rejectOnAbort(transfer.promise, signal);
    return path;
  } finally {
    transfer.consumerCount -= 1;
    if (transfer.consumerCount === 0) {
      transfer.controller.abort();
      sharedTransfers.delete(path);
    }
  }
}
