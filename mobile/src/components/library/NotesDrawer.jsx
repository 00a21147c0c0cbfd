import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import { useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';

import { LinkBadge } from './LinkBadge';
import { NoteEditor } from './NoteEditor';
import { NoteUndoBar } from './NoteUndoBar';
import { RichTextExcerpt, RichTextProvider } from './RichText';
import { SaveErrorBanner } from './SaveErrorBanner';
import { useNoteDraft } from './useNoteDraft';
import { useAppStore, useDependencies } from '../../context';
import { formatDay } from '../../lib/dates';
import { getDocumentKey } from '../../lib/documents';
import { createEmptyNote, listDocumentNotes } from '../../lib/notes';
import { saveDocument } from '../../operations/savedDocuments';
import {
  Button,
  Card,
  EmptyState,
  IconButton,
  layoutStyles,
  List,
  Row,
  Sheet,
  spacing,
  Text,
} from '../../ui';

const EXCERPT_LIMITS = { maxLineCount: 12, maxCharacterCount: 600 };

function NoteCard({ note, onGoToPage, onEdit }) {
  const deleteNoteWithUndo = useAppStore('notes', (state) => state.deleteNoteWithUndo);
  return (
    <Card style={styles.card}>
      {note.title !== '' && (
        <Text variant="heading" numberOfLines={2}>
          {note.title}
        </Text>
      )}
      <RichTextExcerpt html={note.body} limits={EXCERPT_LIMITS} />
      <Row style={styles.cardActions}>
        <Row gap="sm" style={layoutStyles.fill}>
          {note.page !== null && (
            <LinkBadge label={`Page ${note.page}`} onPress={() => onGoToPage(note.page)} />
          )}
          <Text variant="small" style={layoutStyles.fill}>
            {formatDay(note.updatedAt)}
          </Text>
        </Row>
        <IconButton icon={Pencil} label="Edit note" color="muted" onPress={() => onEdit(note)} />
        <IconButton
          icon={Trash}
          label="Delete note"
          color="muted"
          onPress={() => deleteNoteWithUndo(note.id)}
        />
      </Row>
    </Card>
  );
}

function DocumentNotes({ documentKey, onGoToPage, onEdit }) {
  const notesById = useAppStore('notes', (state) => state.notesById);
  const notes = useMemo(() => listDocumentNotes(notesById, documentKey), [notesById, documentKey]);
  return (
    <RichTextProvider>
      <SaveErrorBanner storeName="notes" />
      <List
        variant="cards"
        items={notes}
        renderItem={(note) => <NoteCard note={note} onGoToPage={onGoToPage} onEdit={onEdit} />}
        emptyState={
          <EmptyState
            icon={NotebookPen}
            title="No notes here yet"
            message="A note remembers its page and stays on this phone."
          />
        }
      />
      <NoteUndoBar />
    </RichTextProvider>
  );
}

function DrawerEditor({ initialNote, onDone }) {
  const { note, updateNote } = useNoteDraft(initialNote);
  return (
    <NoteEditor
      note={note}
      autoFocusField={initialNote.body === '' ? 'body' : undefined}
      onChange={updateNote}
      onDone={onDone}
    />
  );
}

/** The notes of `document`. It edits them in the sheet itself, which has the reading theme. */
export function NotesDrawer({ document, page, onGoToPage, onClose }) {
  const dependencies = useDependencies();
  const [editedNote, setEditedNote] = useState(null);
  const documentKey = getDocumentKey(document);

  function addNote() {
    saveDocument(dependencies, document);
    setEditedNote(createEmptyNote(dependencies.services.createUuid(), { documentKey, page }));
  }

  function goToPage(notePage) {
    onClose();
    onGoToPage(Math.min(notePage, document.pageCount));
  }

  if (editedNote) {
    return (
      <Sheet
        title={editedNote.page ? `Note on page ${editedNote.page}` : 'Note'}
        isFullHeight
        onClose={onClose}
      >
        <DrawerEditor initialNote={editedNote} onDone={() => setEditedNote(null)} />
      </Sheet>
    );
  }
  return (
    <Sheet
      title="Your notes"
      isFullHeight
      onClose={onClose}
      footer={<Button label={`Add a note on page ${page}`} icon={Plus} onPress={addNote} />}
    >
      <DocumentNotes documentKey={documentKey} onGoToPage={goToPage} onEdit={setEditedNote} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, paddingBottom: spacing.xs },
  cardActions: { marginRight: -spacing.md },
});
