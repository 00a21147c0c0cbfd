import { sendIdempotently } from './sendIdempotently';
import { discardAttachments, getUploadDraft } from './uploadDrafts';
import { REQUEST_TIMEOUT_MS } from '../api/client';
import { throwIfAborted } from '../lib/cancellation';
import { sumSizeBytes } from '../lib/documents';
import { AppError } from '../lib/errors';
import { checkUploadSize } from '../lib/uploads';

// After the last byte, the socket's send buffer must drain and the server converts for up to 60 s.
export const PROCESSING_TIMEOUT_MS = 120_000;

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
    throw hasTimedOut
      ? new AppError('timeout', 'no progress before the timeout', { cause })
      : cause;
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

  const fileParts = await Promise.all(
    attachments.map((attachment) => createFilePart(dependencies, attachment)),
  );
  const postForm = {
    material: api.uploadMaterial,
    solution: api.uploadSolution,
    key: api.uploadAnswerKey,
  }[target.kind];
  const content = { fields, paths: attachments.map(({ path }) => path) };
  await sendIdempotently(dependencies, `uploadAttempt:${target.href}`, content, (idempotencyKey) =>
    postWithTimeout(postForm, { fields, fileParts, idempotencyKey, signal, onProgress }),
  );
  await discardAttachments(dependencies, target);
}
