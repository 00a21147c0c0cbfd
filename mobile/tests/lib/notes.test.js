import { buildMaterial } from '../../../dev/fakes/fixtures';
import { buildNoteListItems } from '../../src/lib/noteListItems';
import { listDocumentNotes, searchNotes, summarizeNote } from '../../src/lib/notes';
import { buildNote, buildNotes } from '../support/notes';

const DOCUMENT_KEY = 'material:material-1';

describe('searchNotes', () => {
  const documentsByKey = { [DOCUMENT_KEY]: buildMaterial({ kind: 'material' }) };
  const note = buildNote({
    title: 'Heaps',
    body: '<ul><li>Dr Adéṣínà: par<b>ent</b> &lt; child</li></ul>',
    documentKey: DOCUMENT_KEY,
  });

  it.each(['', 'HEAP', 'adesina', 'parent', 'child heaps', '<', 'csc 201', 'csc201'])(
    'finds the note for %j',
    (query) => {
      expect(searchNotes([note], query, documentsByKey)).toEqual([note]);
    },
  );

  it.each(['heaps stack', 'ul', '&lt;', '.*', 'mth 201'])('finds nothing for %j', (query) => {
    expect(searchNotes([note], query, documentsByKey)).toEqual([]);
  });
});

describe('summarizeNote', () => {
  const body = '<p>First</p><p>Second</p><p>Third</p>';

  it('uses the first line as the title of an untitled note', () => {
    const summary = summarizeNote(buildNote({ title: ' ', body }), '');

    expect(summary).toEqual({ title: 'First', preview: 'Second Third' });
  });

  it('starts the preview at the line that matches the query', () => {
    expect(summarizeNote(buildNote({ body }), 'third').preview).toBe('Third');
  });
});

describe('listDocumentNotes', () => {
  it("lists only the document's notes, in page order", () => {
    const notesById = {
      a: buildNote({ id: 'a', documentKey: DOCUMENT_KEY, page: 10 }),
      b: buildNote({ id: 'b', documentKey: 'solution:material-1', page: 1 }),
      c: buildNote({ id: 'c', documentKey: DOCUMENT_KEY, page: 2 }),
    };

    expect(listDocumentNotes(notesById, DOCUMENT_KEY).map(({ id }) => id)).toEqual(['c', 'a']);
  });
});

describe('buildNoteListItems', () => {
  it.each([
    ['four stickies while collapsed', {}, [2, 2]],
    ['every sticky when expanded', { isExpanded: true }, [2, 2, 1]],
    ['every sticky of a search result', { isSearchResult: true }, [2, 2, 1]],
  ])('lays out %s', (_name, options, expectedRowLengths) => {
    const stickies = buildNotes(5, { isSticky: true });

    const items = buildNoteListItems(stickies, { columnCount: 2, ...options });

    const rows = items.filter(({ type }) => type === 'stickyRow');
    expect(rows.map((row) => row.stickies.length)).toEqual(expectedRowLengths);
  });
});
