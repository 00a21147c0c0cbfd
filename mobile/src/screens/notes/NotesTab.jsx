import { router } from 'expo-router';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import SearchX from 'lucide-react-native/icons/search-x';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useDeferredValue, useMemo, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { NoteRow, StickyRow } from './NoteItems';
import { NoteUndoBar } from '../../components/library/NoteUndoBar';
import { RichTextProvider } from '../../components/library/RichText';
import { useAppStore } from '../../context';
import { buildNoteListItems } from '../../lib/noteListItems';
import { listLatestNotes, searchNotes } from '../../lib/notes';
import {
  Button,
  CardSegment,
  EmptyState,
  Icon,
  layoutStyles,
  LinkButton,
  List,
  Row,
  ScrollArea,
  SearchField,
  SectionHeader,
  spacing,
  Text,
} from '../../ui';

const SINGLE_COLUMN_FONT_SCALE = 1.5;

function startNote() {
  router.navigate('/notes/new');
}

function startSticky() {
  router.navigate('/notes/new?isSticky=true');
}

function NotesSegment(segmentProps) {
  const action = <LinkButton label="New note" onPress={startNote} />;
  return <CardSegment title="Notes" action={action} {...segmentProps} />;
}

function NoteListItem({ item, query, columnCount, onToggleStickies }) {
  switch (item.type) {
    case 'stickyHeader':
      return (
        <View style={styles.stickyHeader}>
          <SectionHeader
            title="Stickies"
            action={<LinkButton label="Add sticky" onPress={startSticky} />}
          />
        </View>
      );
    case 'stickyRow':
      return <StickyRow stickies={item.stickies} columnCount={columnCount} />;
    case 'stickyToggle':
      return (
        <LinkButton
          label={item.isExpanded ? 'Show fewer stickies' : `Show all ${item.stickyCount} stickies`}
          onPress={onToggleStickies}
          style={styles.stickyToggle}
        />
      );
    case 'emptyNotes':
      return (
        <NotesSegment isFirst isLast>
          <Text color="muted" style={styles.emptyNotes}>
            Longer notes show here.
          </Text>
        </NotesSegment>
      );
    default:
      return (
        <NotesSegment isFirst={item.isFirst} isLast={item.isLast}>
          <NoteRow note={item.note} query={query} />
        </NotesSegment>
      );
  }
}

function StorageNotice() {
  return (
    <Row gap="xs" justify="center">
      <Icon icon={Smartphone} size={15} />
      <Text variant="small" style={layoutStyles.shrink}>
        Saved on this phone only
      </Text>
    </Row>
  );
}

function NoteList({ notes }) {
  const documentsByKey = useAppStore('documents', (state) => state.documentsByKey);
  const columnCount = useWindowDimensions().fontScale < SINGLE_COLUMN_FONT_SCALE ? 2 : 1;
  const [isExpanded, setIsExpanded] = useState(false);
  const [searchText, setSearchText] = useState('');
  const query = useDeferredValue(searchText.trim());
  const items = useMemo(
    () =>
      buildNoteListItems(searchNotes(notes, query, documentsByKey), {
        columnCount,
        isExpanded,
        isSearchResult: query !== '',
      }),
    [notes, query, documentsByKey, columnCount, isExpanded],
  );

  return (
    <List
      variant="plain"
      items={items}
      getItemType={(item) => item.type}
      renderItem={(item) => (
        <NoteListItem
          item={item}
          query={query}
          columnCount={columnCount}
          onToggleStickies={() => setIsExpanded(!isExpanded)}
        />
      )}
      header={
        <SearchField
          label="Search your notes"
          placeholder="Search your notes"
          value={searchText}
          onChangeText={setSearchText}
        />
      }
      footer={items.length > 0 && <StorageNotice />}
      emptyState={
        <EmptyState
          icon={SearchX}
          title="No matching notes"
          message="Try fewer words, or a course code."
        />
      }
    />
  );
}

function EmptyNotes() {
  return (
    <ScrollArea>
      <EmptyState
        icon={NotebookPen}
        title="No notes yet"
        message="Add a note here or on any page you read. Notes are private and stay on this phone."
      >
        <Button label="New note" onPress={startNote} />
        <Button label="Add sticky" variant="outlined" onPress={startSticky} />
      </EmptyState>
    </ScrollArea>
  );
}

export function NotesTab() {
  const notesById = useAppStore('notes', (state) => state.notesById);
  const notes = useMemo(() => listLatestNotes(notesById), [notesById]);
  return (
    <RichTextProvider>
      {notes.length > 0 ? <NoteList notes={notes} /> : <EmptyNotes />}
      <NoteUndoBar />
    </RichTextProvider>
  );
}

const styles = StyleSheet.create({
  stickyHeader: { paddingBottom: spacing.md },
  stickyToggle: { marginTop: -spacing.sm, marginBottom: spacing.xs },
  emptyNotes: { paddingVertical: spacing.md },
});
