import { discardAttachments, getUploadDraft, updateUploadDraft } from './uploadDrafts';
import { REQUEST_TIMEOUT_MS } from '../api/client';
import { throwIfAborted } from '../lib/cancellation';
import { AppError } from '../lib/errors';
import { checkUploadSize, sumSizeBytes } from '../lib/uploads';

// After the last byte, the socket's send buffer must drain and the server converts for up to 60 s.
export const PROCESSING_TIMEOUT_MS = 120_000;

/** Reuses the key of the last attempt, also after a restart, unless the content has changed. */
function getIdempotencyKey(dependencies, target, fields) {
  const { attachments, lastAttempt } = getUploadDraft(dependencies, target);
  const fingerprint = JSON.stringify([fields, attachments.map(({ path }) => path)]);
  if (lastAttempt?.fingerprint === fingerprint) {
    return lastAttempt.idempotencyKey;
  }
  const idempotencyKey = dependencies.services.createUuid();
  updateUploadDraft(dependencies, target, { lastAttempt: { fingerprint, idempotencyKey } });
  return idempotencyKey;
}

async function createFilePart({ services }, attachment) {
  // React Native reports a missing file as a network error.
  if ((await services.files.getSize(attachment.path)) === null) {
    throw new AppError('attachment_missing', `no file exists at ${attachment.path}`);
  }
  return services.pickers.createFilePart(attachment);
}

/** Rejects with `timeout` when the body makes no progress, or the response is overdue. */
async function postWithTimeout(postForm, { signal, onProgress, ...request }) {
  throwIfAborted(signal);
  const controller = new AbortController();
  const abortRequest = () => controller.abort();
  let timer = setTimeout(abortRequest, REQUEST_TIMEOUT_MS);

  function handleProgress(progress) {
    const isBodySent = progress.sentBytes >= progress.totalBytes;
    clearTimeout(timer);
    timer = setTimeout(abortRequest, isBodySent ? PROCESSING_TIMEOUT_MS : REQUEST_TIMEOUT_MS);
    onProgress(progress);
  }

  signal.addEventListener('abort', abortRequest);
  try {
    return await postForm({ ...request, signal: controller.signal, onProgress: handleProgress });
  } catch (cause) {
    const hasTimedOut = controller.signal.aborted && !signal.aborted;
    throw hasTimedOut ? new AppError('timeout', 'the upload stalled', { cause }) : cause;
  } finally {
    clearTimeout(timer);
  }
}

/** Sends `fields` with the attachments of `target`, which are deleted only after a success. */
export async function sendUpload(dependencies, { target, fields, signal, onProgress }) {
  const { api } = dependencies;
  const { attachments } = getUploadDraft(dependencies, target);
  if (attachments.length === 0) {
    throw new AppError('files_required', `${target.href} has no attachments`);
  }
  checkUploadSize(sumSizeBytes(attachments));

  const idempotencyKey = getIdempotencyKey(dependencies, target, fields);
  const fileParts = await Promise.all(
    attachments.map((attachment) => createFilePart(dependencies, attachment)),
  );
  const postForm = {
    material: api.uploadMaterial,
    solution: api.uploadSolution,
    key: api.uploadAnswerKey,
  }[target.kind];
  await postWithTimeout(postForm, { fields, fileParts, idempotencyKey, signal, onProgress });
  await discardAttachments(dependencies, target);
}
