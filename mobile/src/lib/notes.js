import { describeDocument } from './documents';
import { extractTextLines } from './richText';
import { foldText } from './text';

/**
 * `body` is sanitized HTML. `documentKey` and `page` are the optional link to a document.
 * @typedef {{id: string, title: string, body: string, isSticky: boolean,
 *   documentKey: ?string, page: ?number, updatedAt: number}} Note
 */

const MAX_PREVIEW_LENGTH = 160;

export function createEmptyNote(id, fields) {
  return { id, title: '', body: '', isSticky: false, documentKey: null, page: null, ...fields };
}

export function isNoteEmpty({ title, body }) {
  return title.trim() === '' && extractTextLines(body).length === 0;
}

function splitSearchTerms(query) {
  return foldText(query).split(/\s+/).filter(Boolean);
}

/** Caches by object identity, which is safe because the stores never mutate an object. */
function memoizeByObject(computeValue) {
  const cache = new WeakMap();
  return (object) => {
    if (!cache.has(object)) {
      cache.set(object, computeValue(object));
    }
    return cache.get(object);
  };
}

const getNoteSearchText = memoizeByObject(({ title, body }) =>
  foldText([title, ...extractTextLines(body)].join('\n')),
);

const getDocumentSearchText = memoizeByObject((document) => {
  const { title, course } = describeDocument(document);
  return foldText(`${title} ${course.code.replace(' ', '')}`);
});

function hasSearchTerm(note, document, term) {
  return (
    getNoteSearchText(note).includes(term) ||
    (document !== undefined && getDocumentSearchText(document).includes(term))
  );
}

/** Keeps the notes that have every word of `query` in their text or their document's title. */
export function searchNotes(notes, query, documentsByKey) {
  const terms = splitSearchTerms(query);
  return notes.filter((note) =>
    terms.every((term) => hasSearchTerm(note, documentsByKey[note.documentKey], term)),
  );
}

/**
 * Returns a list row's `{title, preview}`. The title defaults to the first line, and the
 * preview starts at the first line that has a word of `query`.
 */
export function summarizeNote(note, query) {
  const lines = extractTextLines(note.body);
  const title = note.title.trim() || lines.shift();
  const terms = splitSearchTerms(query);
  const matchIndex = lines.findIndex((line) => terms.some((term) => foldText(line).includes(term)));
  const preview = lines.slice(Math.max(matchIndex, 0)).join(' ');
  return {
    title: title.slice(0, MAX_PREVIEW_LENGTH),
    preview: preview.slice(0, MAX_PREVIEW_LENGTH),
  };
}

export function listLatestNotes(notesById) {
  return Object.values(notesById).sort((a, b) => b.updatedAt - a.updatedAt);
}

/** Lists the notes linked to one document in page order, after those that have no page. */
export function listDocumentNotes(notesById, documentKey) {
  return listLatestNotes(notesById)
    .filter((note) => note.documentKey === documentKey)
    .sort((a, b) => (a.page ?? 0) - (b.page ?? 0));
}
