import debounce from 'lodash.debounce';
import { shallow } from 'zustand/shallow';

import { isNoteEmpty } from '../lib/notes';
import { sanitizeHtml } from '../lib/richText';

export const AUTOSAVE_DELAY_MS = 500;
export const AUTOSAVE_MAX_DELAY_MS = 3000;

/** Stores `draft` with a sanitized body. An empty note is removed, and an unchanged one is left. */
export function saveNote({ stores }, draft) {
  const { notesById, putNote, removeNote } = stores.notes.getState();
  const savedNote = notesById[draft.id];
  const note = { ...draft, body: sanitizeHtml(draft.body), updatedAt: savedNote?.updatedAt };
  if (isNoteEmpty(note)) {
    if (savedNote) {
      removeNote(note.id);
    }
  } else if (!shallow(note, savedNote)) {
    putNote({ ...note, updatedAt: Date.now() });
  }
}

/** Collects the edits to `initialNote` and saves them with a debounce. */
export function createNoteAutosaver(dependencies, initialNote) {
  let draft = initialNote;
  let isDeleted = false;
  const scheduleSave = debounce(() => saveNote(dependencies, draft), AUTOSAVE_DELAY_MS, {
    maxWait: AUTOSAVE_MAX_DELAY_MS,
  });

  return {
    updateDraft(changes) {
      // The keyboard can commit a last word while the screen of a deleted note closes.
      if (!isDeleted) {
        draft = { ...draft, ...changes };
        scheduleSave();
      }
    },
    flushDraft: () => scheduleSave.flush(),
    deleteNote() {
      scheduleSave.flush();
      isDeleted = true;
      dependencies.stores.notes.getState().deleteNoteWithUndo(draft.id);
    },
  };
}
