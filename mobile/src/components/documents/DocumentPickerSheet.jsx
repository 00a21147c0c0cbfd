import LibraryBig from 'lucide-react-native/icons/library-big';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState } from 'react';
import { View } from 'react-native';

import { DocumentRow } from './DocumentRow';
import { MaterialRow } from './MaterialRow';
import { SearchResultList } from './SearchResultList';
import { getDocumentKey } from '../../lib/documents';
import { useDownloadedDocuments } from '../../queries/downloadedDocuments';
import { useMaterialSearch } from '../../queries/materialSearch';
import { useRecentReads } from '../../queries/useRecentReads';
import {
  Button,
  createStylesHook,
  EmptyState,
  List,
  SearchField,
  Sheet,
  spacing,
  Tabs,
  Text,
} from '../../ui';

const NO_FILTERS = {};

function DocumentList({ documents, onPick, emptyState }) {
  return (
    <List
      items={documents}
      getKey={getDocumentKey}
      renderItem={(document) =>
        document.kind === 'material' ? (
          <MaterialRow material={document} onPress={() => onPick(document)} />
        ) : (
          <DocumentRow document={document} onPress={() => onPick(document)} />
        )
      }
      emptyState={emptyState}
    />
  );
}

function LibraryPicker({ kinds, onPick, onSearch }) {
  const recentDocuments = useRecentReads().map(({ document }) => document);
  const documents = [...new Set([...recentDocuments, ...useDownloadedDocuments()])];
  return (
    <DocumentList
      documents={documents.filter(({ kind }) => kinds.includes(kind))}
      onPick={onPick}
      emptyState={
        <EmptyState
          icon={LibraryBig}
          title="Nothing in your library"
          message="What you read or download shows here."
        >
          <Button label="Search the catalogue" onPress={onSearch} />
        </EmptyState>
      }
    />
  );
}

function SearchPicker({ initialText, onPick }) {
  const styles = useStyles();
  const [text, setText] = useState(initialText);
  const search = useMaterialSearch(text, NO_FILTERS);
  return (
    <>
      <View style={styles.searchField}>
        <SearchField
          label="Search the catalogue"
          placeholder="Course code, title or topic"
          value={text}
          onChangeText={setText}
        />
      </View>
      <SearchResultList
        search={search}
        header={search.status === 'loading' && <Text variant="small">Searching…</Text>}
        renderItem={(material) => (
          <MaterialRow
            material={material}
            onPress={() => onPick({ ...material, kind: 'material', textMatch: null })}
          />
        )}
        emptyState={
          <EmptyState icon={SearchX} title="Nothing found" message="Try a course code." />
        }
      />
    </>
  );
}

/**
 * Picks a document of one of `kinds` from the library, or a material from a search. It closes,
 * then calls `onPick(document)`. `suggestedDocuments` add a first tab.
 */
export function DocumentPickerSheet({
  title,
  kinds = ['material'],
  suggestedDocuments = [],
  initialSearchText = '',
  initialTab = 'library',
  onPick,
  onClose,
}) {
  const hasSuggestions = suggestedDocuments.length > 0;
  const [tab, setTab] = useState(hasSuggestions ? 'suggested' : initialTab);
  const tabs = [
    ...(hasSuggestions ? [{ value: 'suggested', label: 'For this paper' }] : []),
    { value: 'library', label: 'Library' },
    { value: 'search', label: 'Search' },
  ];

  function pickDocument(document) {
    onClose();
    onPick(document);
  }

  return (
    <Sheet title={title} isFullHeight onClose={onClose}>
      <Tabs tabs={tabs} value={tab} onChange={setTab} />
      {tab === 'suggested' && <DocumentList documents={suggestedDocuments} onPick={pickDocument} />}
      {tab === 'library' && (
        <LibraryPicker kinds={kinds} onPick={pickDocument} onSearch={() => setTab('search')} />
      )}
      {tab === 'search' && <SearchPicker initialText={initialSearchText} onPick={pickDocument} />}
    </Sheet>
  );
}

const useStyles = createStylesHook((colors) => ({
  searchField: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
