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
