export { NewNoteScreen as default } from '../../src/screens/notes/NoteScreen';
