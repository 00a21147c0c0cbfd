import {
  ATTACHMENTS_DIRECTORY,
  clearPendingCapture,
  discardAttachments,
  getUploadDraft,
  saveAttachments,
  trackPendingCapture,
} from './uploadDrafts';
import { moveItem } from '../lib/arrays';
import { AppError } from '../lib/errors';
import { checkUploadSize, JPEG_MEDIA_TYPE, MAX_PHOTO_COUNT, PDF_MEDIA_TYPE } from '../lib/uploads';

const SOURCE_QUALITY = 0.95;
const OUTPUT_QUALITY = 0.65;

/** Returns a rejection handler that gives `code` to an error of a native library. */
function rethrowWithCode(code) {
  return (cause) => {
    throw cause instanceof AppError ? cause : new AppError(code, cause.message, { cause });
  };
}

function listAttachments(dependencies, target) {
  return getUploadDraft(dependencies, target).attachments;
}

async function storeFile({ services: { createUuid, files } }, uri, extension) {
  const path = `${ATTACHMENTS_DIRECTORY}/${createUuid()}.${extension}`;
  try {
    await files.importFile(uri, path);
  } catch (cause) {
    await files.deleteFile(path);
    throw new AppError('save_failed', `failed to write ${path}`, { cause });
  }
  return { path, sizeBytes: await files.getSize(path) };
}

async function storePhoto(dependencies, uri, conversionOptions) {
  const convertedUri = await dependencies.services.pickers
    .convertPhoto(uri, conversionOptions)
    .catch(rethrowWithCode('photo_unreadable'));
  return storeFile(dependencies, convertedUri, 'jpg');
}

/** Always encodes from `sourcePath`, so that repeated rotation accumulates no JPEG loss. */
async function encodePhoto(dependencies, photo) {
  const sourceUri = await dependencies.services.files.getUri(photo.sourcePath);
  const options = { quality: OUTPUT_QUALITY, rotationDegrees: photo.rotationDegrees };
  return { ...photo, ...(await storePhoto(dependencies, sourceUri, options)) };
}

async function createPhoto(dependencies, uri) {
  const { createUuid, files } = dependencies.services;
  const options = { quality: SOURCE_QUALITY, rotationDegrees: 0 };
  const { path: sourcePath } = await storePhoto(dependencies, uri, options);
  const photo = { id: createUuid(), mediaType: JPEG_MEDIA_TYPE, sourcePath, rotationDegrees: 0 };
  try {
    return await encodePhoto(dependencies, photo);
  } catch (error) {
    await files.deleteFile(sourcePath);
    throw error;
  }
}

/** Decodes one photo at a time, to bound memory. One that fails does not stop the others. */
async function appendPhotos(dependencies, target, uris) {
  let firstError = null;
  for (const uri of uris) {
    const photos = listAttachments(dependencies, target);
    if (photos.length === MAX_PHOTO_COUNT) {
      throw new AppError('too_many_files', `the photo count must be at most ${MAX_PHOTO_COUNT}`);
    }
    try {
      const photo = await createPhoto(dependencies, uri);
      await saveAttachments(dependencies, target, [...photos, photo]);
    } catch (error) {
      firstError ??= error;
    }
  }
  if (firstError) {
    throw firstError;
  }
}

async function attachPhotos(dependencies, target, openPicker) {
  const uris = await trackPendingCapture(dependencies, target, openPicker).catch(
    rethrowWithCode('picker_failed'),
  );
  await appendPhotos(dependencies, target, uris);
}

export function attachCameraPhoto(dependencies, target) {
  return attachPhotos(dependencies, target, () => dependencies.services.pickers.capturePhoto());
}

export function attachGalleryPhotos(dependencies, target) {
  const selectionLimit = MAX_PHOTO_COUNT - listAttachments(dependencies, target).length;
  return attachPhotos(dependencies, target, () =>
    dependencies.services.pickers.pickPhotos(selectionLimit),
  );
}

export async function attachPendingPhotos(dependencies, target) {
  clearPendingCapture(dependencies);
  const { pickers } = dependencies.services;
  const uris = await pickers.getPendingPhotos().catch(rethrowWithCode('photo_unreadable'));
  await appendPhotos(dependencies, target, uris);
}

export async function attachPdf(dependencies, target) {
  const { createUuid, pickers } = dependencies.services;
  const pickedFile = await pickers.pickPdf().catch(rethrowWithCode('picker_failed'));
  if (pickedFile === null) {
    return;
  }
  checkUploadSize(pickedFile.sizeBytes);
  const storedFile = await storeFile(dependencies, pickedFile.uri, 'pdf');
  const pdf = { ...storedFile, id: createUuid(), mediaType: PDF_MEDIA_TYPE, name: pickedFile.name };
  await saveAttachments(dependencies, target, [pdf]);
}

/** Rotates by 90 degrees clockwise. */
export async function rotatePhoto(dependencies, target, { id }) {
  const photos = await Promise.all(
    listAttachments(dependencies, target).map((photo) => {
      const rotationDegrees = (photo.rotationDegrees + 90) % 360;
      return photo.id === id ? encodePhoto(dependencies, { ...photo, rotationDegrees }) : photo;
    }),
  );
  await saveAttachments(dependencies, target, photos);
}

export function movePhoto(dependencies, target, { id, toIndex }) {
  const photos = listAttachments(dependencies, target);
  const fromIndex = photos.findIndex((photo) => photo.id === id);
  return saveAttachments(dependencies, target, moveItem(photos, fromIndex, toIndex));
}

export function removePhoto(dependencies, target, { id }) {
  const photos = listAttachments(dependencies, target).filter((photo) => photo.id !== id);
  return saveAttachments(dependencies, target, photos);
}

/**
 * Runs `operation(dependencies, target, options)`, then deletes the pickers' copies of the files.
 * Calls must not overlap.
 */
export async function editAttachments(dependencies, { operation, target, options }) {
  const { services, stores } = dependencies;
  const initialUserId = stores.session.getState().user?.id;
  try {
    await operation(dependencies, target, options);
  } finally {
    // Converting 20 photos can finish after a sign-out, and would recreate the erased draft.
    if (stores.session.getState().user?.id !== initialUserId) {
      await discardAttachments(dependencies, target);
    }
    await services.pickers.deleteTemporaryFiles();
  }
}
