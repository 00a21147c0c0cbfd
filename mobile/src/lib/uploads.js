import { sumSizeBytes } from './documents';
import { AppError } from './errors';
import { formatBytes, formatCount, joinDetails } from './format';
import { buildHref } from './routes';

/**
 * What a form uploads. `href` is the form's route, and identifies its draft.
 * @typedef {{kind: 'material' | 'solution' | 'key', params: object, href: string}} UploadTarget
 */

/**
 * A file of a draft. A PDF adds `name`. A photo adds `rotationDegrees` and `sourcePath`, the
 * unrotated, high-quality copy from which `path` is encoded.
 * @typedef {{id: string, mediaType: string, path: string, sizeBytes: number}} Attachment
 */

export const MAX_UPLOAD_BYTES = 25 * 1024 * 1024;
export const MAX_PHOTO_COUNT = 20;
export const PDF_MEDIA_TYPE = 'application/pdf';
export const JPEG_MEDIA_TYPE = 'image/jpeg';

const MAX_LONG_EDGE_PIXELS = 1600;
const ROUTES_BY_KIND = {
  material: {
    path: '/uploads/new',
    paramNames: ['courseCode', 'type', 'sessionYear', 'title', 'requestId'],
  },
  solution: { path: '/solutions/new', paramNames: ['materialId', 'requestId'] },
  key: { path: '/answer-keys/new', paramNames: ['materialId'] },
};

/** @returns {UploadTarget} */
export function createUploadTarget(kind, routeParams = {}) {
  const { path, paramNames } = ROUTES_BY_KIND[kind];
  const params = Object.fromEntries(
    paramNames.filter((name) => routeParams[name]).map((name) => [name, String(routeParams[name])]),
  );
  return { kind, params, href: buildHref(path, params) };
}

/** Returns the document kind of an item of `GET /me/uploads`. */
export function getUploadKind(upload) {
  return upload.kind === 'answer_key' ? 'key' : upload.kind;
}

/** Returns the prefilled form of a rejected upload, or null when it cannot be sent again. */
export function getResendHref(upload) {
  const { status, isTakenDown, materialId, requestId, course, title } = upload;
  if (status !== 'rejected' || isTakenDown || !(materialId || requestId)) {
    return null;
  }
  return createUploadTarget(getUploadKind(upload), {
    ...upload,
    courseCode: course.code,
    // The default title must follow the course, which the student may correct.
    title: title === course.title ? null : title,
  }).href;
}

export function hasPdf(attachments) {
  return attachments.some(({ mediaType }) => mediaType === PDF_MEDIA_TYPE);
}

/** Formats as "PDF · 1.2 MB" or "3 photos · 640 KB". */
export function describeAttachments(attachments) {
  const contentLabel = hasPdf(attachments) ? 'PDF' : formatCount(attachments.length, 'photo');
  return joinDetails(contentLabel, formatBytes(sumSizeBytes(attachments)));
}

export function checkUploadSize(sizeBytes) {
  if (sizeBytes > MAX_UPLOAD_BYTES) {
    const message = `sizeBytes must be at most ${MAX_UPLOAD_BYTES}, got ${sizeBytes}`;
    throw new AppError('file_too_large', message);
  }
  if (sizeBytes === 0) {
    throw new AppError('empty_file', 'sizeBytes must be positive, got 0');
  }
}

/** Returns the dimensions that fit the limit on the long edge. It never enlarges. */
export function fitPhotoSize({ width, height }) {
  const scale = Math.min(1, MAX_LONG_EDGE_PIXELS / Math.max(width, height));
  return { width: Math.round(width * scale), height: Math.round(height * scale) };
}
