import { useLocalSearchParams } from 'expo-router';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { NoteLinkControl } from './NoteLinkControl';
import { NoteEditor } from '../../components/library/NoteEditor';
import { useNoteDraft } from '../../components/library/useNoteDraft';
import { useAppStore, useDependencies } from '../../context';
import { createEmptyNote } from '../../lib/notes';
import {
  Button,
  createStylesHook,
  EmptyState,
  goBack,
  IconButton,
  openTab,
  Row,
  Screen,
  ScrollArea,
  spacing,
  Toggle,
  TopBar,
  useBottomInset,
} from '../../ui';

const SWITCH_WIDTH = 60;
const TOGGLE_LABEL_WIDTH = 48;

function openNotesTab() {
  openTab('/library?tab=notes');
}

function useSaveStatus(noteId) {
  return useAppStore('notes', ({ notesById, saveError }) => {
    if (saveError) {
      return 'Not saved';
    }
    return noteId in notesById ? 'Saved on this phone only' : 'Saves as you type';
  });
}

function NoteForm({ initialNote, autoFocusField }) {
  const styles = useStyles();
  const bottomInset = useBottomInset();
  const { fontScale } = useWindowDimensions();
  const { note, updateNote, deleteNote } = useNoteDraft(initialNote);
  const saveStatus = useSaveStatus(note.id);

  function deleteAndShowUndo() {
    deleteNote();
    openNotesTab();
  }

  return (
    <Screen>
      <TopBar
        title={note.isSticky ? 'Sticky' : 'Note'}
        subtitle={saveStatus}
        actions={<IconButton icon={Trash} label="Delete note" onPress={deleteAndShowUndo} />}
      />
      <View style={[styles.form, { paddingBottom: bottomInset }]}>
        <NoteEditor
          note={note}
          autoFocusField={autoFocusField}
          isHighlighted={note.isSticky}
          onChange={updateNote}
          onDone={goBack}
        >
          <Row justify="space-between" isWrapping style={styles.options}>
            <NoteLinkControl note={note} onChange={updateNote} />
            <View style={{ width: SWITCH_WIDTH + TOGGLE_LABEL_WIDTH * fontScale }}>
              <Toggle
                label="Sticky"
                isChecked={note.isSticky}
                onChange={(isSticky) => updateNote({ isSticky })}
              />
            </View>
          </Row>
        </NoteEditor>
      </View>
    </Screen>
  );
}

export function NewNoteScreen() {
  const { services } = useDependencies();
  const { isSticky } = useLocalSearchParams();
  const [note] = useState(() =>
    createEmptyNote(services.createUuid(), { isSticky: isSticky === 'true' }),
  );
  return <NoteForm initialNote={note} autoFocusField={note.isSticky ? 'body' : 'title'} />;
}

function SavedNote({ id }) {
  const { stores } = useDependencies();
  // Read once: the store removes a note while its text is empty, and the editor must stay open.
  const [note] = useState(() =>
    Object.values(stores.notes.getState().notesById).find((savedNote) => savedNote.id === id),
  );
  if (note) {
    return <NoteForm initialNote={note} />;
  }
  return (
    <Screen>
      <TopBar title="Note" />
      <ScrollArea>
        <EmptyState
          icon={NotebookPen}
          title="This note isn't here"
          message="It was deleted, or it was written on another phone."
        >
          <Button label="See your notes" onPress={openNotesTab} />
        </EmptyState>
      </ScrollArea>
    </Screen>
  );
}

export function NoteScreen() {
  const { id } = useLocalSearchParams();
  return <SavedNote key={id} id={id} />;
}

const useStyles = createStylesHook((colors) => ({
  form: { flex: 1, backgroundColor: colors.surface },
  options: { paddingHorizontal: spacing.lg, borderTopWidth: 1, borderTopColor: colors.border },
}));
