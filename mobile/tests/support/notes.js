import { createEmptyNote } from '../../src/lib/notes';

export function buildNote(fields) {
  return createEmptyNote('note-1', {
    title: 'Deleting from a search tree',
    body: '<p>Swap with the successor</p>',
    updatedAt: Date.parse('2027-01-06T09:00:00Z'),
    ...fields,
  });
}

export function buildNotes(noteCount, fields) {
  return Array.from({ length: noteCount }, (_, index) =>
    buildNote({ id: `note-${index}`, title: `Topic ${index}`, ...fields }),
  );
}

export function putNotes({ stores }, notes) {
  notes.forEach((note) => stores.notes.getState().putNote(note));
}

export function listNotes({ stores }) {
  return Object.values(stores.notes.getState().notesById);
}
