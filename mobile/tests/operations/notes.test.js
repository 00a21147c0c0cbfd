import { createEmptyNote } from '../../src/lib/notes';
import {
  AUTOSAVE_DELAY_MS,
  AUTOSAVE_MAX_DELAY_MS,
  createNoteAutosaver,
  saveNote,
} from '../../src/operations/notes';
import { launchDependencies } from '../support/dependencies';
import { buildNote, listNotes, putNotes } from '../support/notes';

let dependencies;

beforeEach(async () => {
  dependencies = await launchDependencies();
});

describe('saveNote', () => {
  it('stores a sanitized body with the current time', () => {
    saveNote(dependencies, buildNote({ body: '<html><p>a<img src="a.png"/></p></html>' }));

    expect(listNotes(dependencies)).toMatchObject([{ body: '<p>a</p>', updatedAt: Date.now() }]);
  });

  it('does not store a note that has only blank lines and a link', () => {
    const body = '<html><br><ul><li>&nbsp;</li></ul></html>';

    saveNote(dependencies, buildNote({ title: ' ', body, documentKey: 'material:1' }));

    expect(listNotes(dependencies)).toEqual([]);
  });

  it('removes a note whose text was cleared', () => {
    putNotes(dependencies, [buildNote()]);

    saveNote(dependencies, buildNote({ title: '', body: '' }));

    expect(listNotes(dependencies)).toEqual([]);
  });

  it('keeps updatedAt when the editor reports the same content', () => {
    const note = buildNote();
    putNotes(dependencies, [note]);

    saveNote(dependencies, { ...note, body: `<html>\n${note.body}\n</html>` });

    expect(listNotes(dependencies)).toEqual([note]);
  });
});

describe('createNoteAutosaver', () => {
  let autosaver;

  beforeEach(() => {
    autosaver = createNoteAutosaver(dependencies, createEmptyNote('note-1'));
  });

  it('saves the merged edits after a pause', () => {
    autosaver.updateDraft({ title: 'Heaps' });
    autosaver.updateDraft({ body: '<p>a</p>' });

    jest.advanceTimersByTime(AUTOSAVE_DELAY_MS);

    expect(listNotes(dependencies)).toMatchObject([{ title: 'Heaps', body: '<p>a</p>' }]);
  });

  it('saves during typing that never pauses', () => {
    for (let elapsedMs = 0; elapsedMs <= AUTOSAVE_MAX_DELAY_MS; elapsedMs += 100) {
      autosaver.updateDraft({ title: `Heaps ${elapsedMs}` });
      jest.advanceTimersByTime(100);
    }

    expect(listNotes(dependencies)).toHaveLength(1);
  });

  it('includes a pending edit in the note that undo restores', () => {
    autosaver.updateDraft({ title: 'Heaps' });
    autosaver.deleteNote();

    dependencies.stores.notes.getState().restoreDeletedNote();

    expect(listNotes(dependencies)).toMatchObject([{ title: 'Heaps' }]);
  });

  it('ignores an edit that arrives after the deletion', () => {
    autosaver.deleteNote();

    autosaver.updateDraft({ title: 'Heaps' });
    autosaver.flushDraft();

    expect(listNotes(dependencies)).toEqual([]);
  });
});
