import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { View } from 'react-native';

import { SaveErrorBanner } from './SaveErrorBanner';
import { useCollectionNameForm } from './useCollectionNameForm';
import { useAppStore, useDependencies } from '../../context';
import { getDocumentKey } from '../../lib/documents';
import { formatCount } from '../../lib/format';
import { addToCollection, createCollection } from '../../operations/collections';
import { Button, Checkbox, Sheet } from '../../ui';

function CollectionCheckbox({ collection, document }) {
  const dependencies = useDependencies();
  const removeDocument = useAppStore('collections', (state) => state.removeDocument);
  return (
    <Checkbox
      label={collection.name}
      description={formatCount(collection.documentKeys.length, 'item')}
      isChecked={collection.documentKeys.includes(getDocumentKey(document))}
      onChange={(isChecked) =>
        isChecked
          ? addToCollection(dependencies, collection.id, document)
          : removeDocument(collection.id, document)
      }
    />
  );
}

export function AddToCollectionSheet({ document, onClose }) {
  const dependencies = useDependencies();
  const collections = useAppStore('collections', (state) => state.collections);
  const hasCollections = collections.length > 0;
  const [isCreating, setIsCreating] = useState(!hasCollections);
  const { nameField, submitName } = useCollectionNameForm('', (name) => {
    addToCollection(dependencies, createCollection(dependencies, name), document);
    setIsCreating(false);
  });

  const footer = isCreating ? (
    <>
      <Button label="Create and add" onPress={submitName} />
      {hasCollections && (
        <Button label="Cancel" variant="text" onPress={() => setIsCreating(false)} />
      )}
    </>
  ) : (
    <>
      <Button
        label="New collection"
        icon={Plus}
        variant="tinted"
        onPress={() => setIsCreating(true)}
      />
      <Button label="Done" onPress={onClose} />
    </>
  );

  return (
    <Sheet title="Add to collection" onClose={onClose} footer={footer}>
      <SaveErrorBanner storeName="collections" hasGutters={false} />
      {isCreating ? (
        nameField
      ) : (
        <View>
          {collections.map((collection) => (
            <CollectionCheckbox key={collection.id} collection={collection} document={document} />
          ))}
        </View>
      )}
    </Sheet>
  );
}
