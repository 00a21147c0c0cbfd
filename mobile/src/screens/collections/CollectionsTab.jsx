import { router } from 'expo-router';
import Folder from 'lucide-react-native/icons/folder';
import { useState } from 'react';

import { CollectionNameSheet } from './CollectionNameSheet';
import { ReorderableCards } from './ReorderableCards';
import { useCollectionActions } from './useCollectionActions';
import { useCollectionSummary } from './useCollectionSummary';
import { useAppStore, useDependencies } from '../../context';
import { formatCount } from '../../lib/format';
import { createCollection } from '../../operations/collections';
import {
  Button,
  EmptyState,
  IconTile,
  LinkButton,
  ListRow,
  ScrollArea,
  SectionHeader,
} from '../../ui';

function CollectionRow({ collection, ...rowProps }) {
  return (
    <ListRow
      {...rowProps}
      leading={<IconTile icon={Folder} />}
      title={collection.name}
      subtitle={useCollectionSummary(collection)}
      onPress={() => router.navigate(`/collections/${collection.id}`)}
    />
  );
}

function CollectionList({ collections, onCreate }) {
  const moveCollection = useAppStore('collections', (state) => state.moveCollection);
  const { getActions, sheet } = useCollectionActions();
  return (
    <>
      <ReorderableCards
        items={collections}
        getKey={(collection) => collection.id}
        getTitle={(collection) => collection.name}
        getActions={getActions}
        renderRow={(collection, rowProps) => (
          <CollectionRow collection={collection} {...rowProps} />
        )}
        header={
          <SectionHeader
            title={formatCount(collections.length, 'collection')}
            action={<LinkButton label="New collection" onPress={onCreate} />}
          />
        }
        onMove={moveCollection}
      />
      {sheet}
    </>
  );
}

function EmptyCollections({ onCreate }) {
  return (
    <ScrollArea>
      <EmptyState
        icon={Folder}
        title="No collections yet"
        message="Group your materials by exam, semester or topic, in the order you want to read them."
      >
        <Button label="New collection" onPress={onCreate} />
      </EmptyState>
    </ScrollArea>
  );
}

export function CollectionsTab() {
  const dependencies = useDependencies();
  const collections = useAppStore('collections', (state) => state.collections);
  const [isCreating, setIsCreating] = useState(false);
  const startCreating = () => setIsCreating(true);
  return (
    <>
      {collections.length > 0 ? (
        <CollectionList collections={collections} onCreate={startCreating} />
      ) : (
        <EmptyCollections onCreate={startCreating} />
      )}
      {isCreating && (
        <CollectionNameSheet
          title="New collection"
          submitLabel="Create collection"
          onSave={(name) => createCollection(dependencies, name)}
          onClose={() => setIsCreating(false)}
        />
      )}
    </>
  );
}
