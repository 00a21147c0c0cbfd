import { createTemporaryPath } from './documentFiles';
import { REQUEST_TIMEOUT_MS } from '../api/client';
import { rejectOnAbort, rejectOnTimeout, throwIfAborted } from '../lib/cancellation';
import { AppError, isTransientError } from '../lib/errors';

const RETRY_DELAYS_MS = [1000, 2000, 4000, 8000];
const FILE_MEDIA_TYPES = ['application/pdf', 'image/webp'];

export function throwStorageError(cause) {
  throw new AppError('not_enough_space', `file write failed: ${cause.message}`, { cause });
}

/** Awaits response headers or one chunk, so the timeout measures time without progress. */
function awaitNetwork(promise, signal) {
  const networkPromise = promise.catch((cause) => {
    throw new AppError('network_error', cause.message, { cause });
  });
  return rejectOnTimeout(rejectOnAbort(networkPromise, signal), REQUEST_TIMEOUT_MS);
}

async function checkResponse({ api }, response, signal) {
  const { ok, status } = response;
  const contentType = response.headers.get('Content-Type');
  if (ok && FILE_MEDIA_TYPES.includes(contentType)) {
    return;
  }
  if (ok || !contentType?.includes('application/json')) {
    // A Wi-Fi portal, a carrier's top-up page or a proxy answered instead of the server.
    throw new AppError('network_error', `expected a file, got ${status} with ${contentType}`);
  }
  if (status === 401) {
    // The API client ends the session when this request receives the same 401.
    api.getUsage().catch(() => {});
  }
  const { code, message } = await awaitNetwork(response.json(), signal);
  throw new AppError(code, message, { status });
}

async function appendBody({ services, stores }, response, { file, partialPath, signal }) {
  const reader = response.body.getReader();
  let receivedBytes = (await services.files.getSize(partialPath)) ?? 0;
  while (receivedBytes !== file.sizeBytes) {
    const { done, value: chunk } = await awaitNetwork(reader.read(), signal);
    if (done) {
      return;
    }
    await services.files.appendBytes(partialPath, chunk).catch(throwStorageError);
    receivedBytes += chunk.length;
    if (receivedBytes > file.sizeBytes) {
      throw new AppError('file_damaged', `body is longer than sizeBytes ${file.sizeBytes}`);
    }
    stores.transfers.getState().reportProgress(file, receivedBytes);
  }
}

/** Makes one request for the bytes from `offset`, and verifies the size of the result. */
async function attemptTransfer(dependencies, transfer, offset) {
  const { api, services } = dependencies;
  const { file, partialPath, signal } = transfer;
  const requestController = new AbortController();
  const headers = { ...api.getHeaders(), ...(offset > 0 && { Range: `bytes=${offset}-` }) };
  try {
    const response = await awaitNetwork(
      services.fetch(api.getFileUrl(file.fileKey), { headers, signal: requestController.signal }),
      signal,
    );
    await checkResponse(dependencies, response, signal);
    if (response.status !== 206) {
      await services.files.deleteFile(partialPath);
    }
    await appendBody(dependencies, response, transfer);
  } catch (error) {
    requestController.abort();
    throw error;
  }
  const sizeBytes = await services.files.getSize(partialPath);
  if (sizeBytes < file.sizeBytes) {
    throw new AppError('network_error', `expected ${file.sizeBytes} bytes, got ${sizeBytes}`);
  }
}

/** Progress restarts the backoff. Without progress, a timeout is final. */
async function transferWithRetries(dependencies, transfer, retryDelaysMs) {
  const { files, network } = dependencies.services;
  let offset = 0;
  let maxOffset = 0;
  let retryIndex = 0;
  for (;;) {
    try {
      return await attemptTransfer(dependencies, transfer, offset);
    } catch (error) {
      offset = (await files.getSize(transfer.partialPath)) ?? 0;
      if (offset > maxOffset) {
        maxOffset = offset;
        retryIndex = 0;
      } else if (error.code === 'timeout' || (offset === 0 && !network.getIsOnline())) {
        throw error;
      }
      if (!isTransientError(error) || retryIndex === retryDelaysMs.length) {
        throw error;
      }
    }
    const delayMs = retryDelaysMs[retryIndex++];
    await rejectOnAbort(new Promise((resolve) => setTimeout(resolve, delayMs)), transfer.signal);
  }
}

/**
 * Fetches `file`, a `{fileKey, sizeBytes}`, into a temporary file and moves it to
 * `destinationPath` once it is complete. A failure leaves no file. A thumbnail has no `sizeBytes`.
 */
export async function transferFile(
  dependencies,
  file,
  destinationPath,
  { signal = new AbortController().signal, retryDelaysMs = RETRY_DELAYS_MS } = {},
) {
  throwIfAborted(signal);
  const { files } = dependencies.services;
  const { reportProgress, clearProgress } = dependencies.stores.transfers.getState();
  const partialPath = createTemporaryPath(dependencies);
  reportProgress(file, 0);
  try {
    await transferWithRetries(dependencies, { file, partialPath, signal }, retryDelaysMs);
    await files.moveFile(partialPath, destinationPath).catch(throwStorageError);
  } finally {
    await files.deleteFile(partialPath);
    clearProgress(file);
  }
}
