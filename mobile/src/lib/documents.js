import { joinDetails } from './format';
import { formatMaterialTitle, formatMaterialType } from './materials';

/**
 * A readable file, identified by kind and id because its `fileKey` can change.
 * @typedef {{kind: 'material' | 'solution' | 'key', id: string}} DocumentRef
 */

/**
 * A `DocumentRef` with the fields of the API's material, solution or answer key detail.
 * @typedef {DocumentRef & {fileKey: string, sizeBytes: number, pageCount: number}} Document
 */

export const DOCUMENT_KINDS = ['material', 'solution', 'key'];

/** Returns the string that stores and route parameters use, such as "material:<id>". */
export function getDocumentKey({ kind, id }) {
  return `${kind}:${id}`;
}

/** The inverse of `getDocumentKey`. It returns null for any other route parameter. */
export function parseDocumentKey(documentKey) {
  const [kind, id] = String(documentKey).split(':');
  return DOCUMENT_KINDS.includes(kind) && id ? { kind, id } : null;
}

/** Returns the page number that a route parameter holds, or null. */
export function parsePageNumber(text) {
  const page = Number(text);
  return Number.isInteger(page) && page >= 1 ? page : null;
}

/** False for a key, which is paid, and for an unapproved item, which is private. */
export function isPublicDocument({ kind, status }) {
  return kind !== 'key' && status === 'approved';
}

/** Returns the id of the material that a document is or belongs to, or null without one. */
export function getMaterialId(document) {
  return document.kind === 'material' ? document.id : document.materialId;
}

/** Returns the `title`, `kindLabel`, `course` and `sessionYear` of a document of any kind. */
export function describeDocument(document) {
  const { course, sessionYear } = document.kind === 'key' ? document.material : document;
  if (document.kind === 'material') {
    const kindLabel = formatMaterialType(document.type);
    return { title: formatMaterialTitle(document), kindLabel, course, sessionYear };
  }
  const kindLabel = document.kind === 'key' ? 'Official key' : 'Student solution';
  return { title: joinDetails(course.code, course.title), kindLabel, course, sessionYear };
}

/** Formats as "CSC 201 · 2023/2024". */
export function formatCourseSession(document) {
  const { course, sessionYear } = describeDocument(document);
  return joinDetails(course.code, sessionYear);
}

export function sumSizeBytes(files) {
  return files.reduce((totalBytes, { sizeBytes }) => totalBytes + sizeBytes, 0);
}
