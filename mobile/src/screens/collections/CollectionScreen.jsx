import { useLocalSearchParams } from 'expo-router';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import FolderMinus from 'lucide-react-native/icons/folder-minus';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { ReorderableCards } from './ReorderableCards';
import { useCollectionActions } from './useCollectionActions';
import { useCollectionSummary } from './useCollectionSummary';
import { DownloadedBadge } from '../../components/documents/DocumentBadges';
import { DocumentPickerSheet } from '../../components/documents/DocumentPickerSheet';
import { DocumentRow } from '../../components/documents/DocumentRow';
import { DownloadButton } from '../../components/downloads/DownloadButton';
import { SaveErrorBanner } from '../../components/library/SaveErrorBanner';
import { useAppStore, useDependencies } from '../../context';
import { describeDocument, DOCUMENT_KINDS, getDocumentKey } from '../../lib/documents';
import { formatBytes, joinDetails } from '../../lib/format';
import { addToCollection } from '../../operations/collections';
import { useIsDownloaded } from '../../queries/downloadedDocuments';
import {
  ActionSheet,
  Button,
  Divider,
  EmptyState,
  IconButton,
  layoutStyles,
  openTab,
  Row,
  Screen,
  ScreenFooter,
  ScrollArea,
  Text,
  TopBar,
} from '../../ui';

function openCollectionsTab() {
  openTab('/library?tab=collections');
}

function getItemTitle(document) {
  const { title, sessionYear } = describeDocument(document);
  return joinDetails(title, sessionYear);
}

function ItemRow({ document, ...rowProps }) {
  const isDownloaded = useIsDownloaded(document);
  return (
    <>
      <DocumentRow document={document} {...rowProps}>
        {isDownloaded && (
          <Row>
            <DownloadedBadge />
          </Row>
        )}
      </DocumentRow>
      {!isDownloaded && (
        <>
          <Divider />
          <Row>
            <Text variant="small" style={layoutStyles.fill}>
              {joinDetails('Not downloaded', formatBytes(document.sizeBytes))}
            </Text>
            <DownloadButton document={document} />
          </Row>
        </>
      )}
    </>
  );
}

function CollectionItems({ collection, onAdd }) {
  const moveDocument = useAppStore('collections', (state) => state.moveDocument);
  const removeDocument = useAppStore('collections', (state) => state.removeDocument);
  const documents = useAppStore(
    'documents',
    useShallow(({ documentsByKey }) =>
      collection.documentKeys.map((key) => documentsByKey[key]).filter(Boolean),
    ),
  );

  if (documents.length === 0) {
    return (
      <ScrollArea>
        <EmptyState
          icon={FolderOpen}
          title="Nothing here yet"
          message="Add materials from your library or the catalogue."
        >
          <Button label="Add a material" onPress={onAdd} />
        </EmptyState>
      </ScrollArea>
    );
  }
  return (
    <>
      <ReorderableCards
        items={documents}
        getKey={getDocumentKey}
        getTitle={getItemTitle}
        getActions={(document) => [
          {
            label: 'Remove from collection',
            icon: FolderMinus,
            tone: 'error',
            onPress: () => removeDocument(collection.id, document),
          },
        ]}
        renderRow={(document, rowProps) => <ItemRow document={document} {...rowProps} />}
        onMove={(fromIndex, toIndex) =>
          moveDocument(collection.id, documents[fromIndex], documents[toIndex])
        }
      />
      <ScreenFooter>
        <Button label="Add a material" icon={Plus} onPress={onAdd} />
      </ScreenFooter>
    </>
  );
}

function CollectionDetail({ collection }) {
  const dependencies = useDependencies();
  const summary = useCollectionSummary(collection);
  const { getActions, sheet } = useCollectionActions({ onDeleted: openCollectionsTab });
  const [sheetName, setSheetName] = useState(null);
  const closeSheet = () => setSheetName(null);
  return (
    <Screen>
      <TopBar
        title={collection.name}
        subtitle={summary}
        actions={
          <IconButton
            icon={EllipsisVertical}
            label="Collection options"
            onPress={() => setSheetName('menu')}
          />
        }
      />
      <SaveErrorBanner storeName="collections" />
      <CollectionItems collection={collection} onAdd={() => setSheetName('picker')} />
      {sheetName === 'menu' && (
        <ActionSheet
          title={collection.name}
          actions={getActions(collection)}
          onClose={closeSheet}
        />
      )}
      {sheetName === 'picker' && (
        <DocumentPickerSheet
          title="Add a material"
          kinds={DOCUMENT_KINDS}
          onPick={(document) => addToCollection(dependencies, collection.id, document)}
          onClose={closeSheet}
        />
      )}
      {sheet}
    </Screen>
  );
}

export function CollectionScreen() {
  const { id } = useLocalSearchParams();
  const collection = useAppStore('collections', (state) =>
    state.collections.find((candidate) => candidate.id === id),
  );
  if (collection) {
    return <CollectionDetail collection={collection} />;
  }
  return (
    <Screen>
      <TopBar title="Collection" />
      <ScrollArea>
        <EmptyState
          icon={FolderOpen}
          title="Collection deleted"
          message="Its downloads are still in your library."
        >
          <Button label="See your collections" onPress={openCollectionsTab} />
        </EmptyState>
      </ScrollArea>
    </Screen>
  );
}
