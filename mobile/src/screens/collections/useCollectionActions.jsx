import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';

import { CollectionNameSheet } from './CollectionNameSheet';
import { useAppStore } from '../../context';
import { ConfirmSheet } from '../../ui';

/** Returns `getActions(collection)`, the rename and delete menu entries, and their open `sheet`. */
export function useCollectionActions({ onDeleted } = {}) {
  const renameCollection = useAppStore('collections', (state) => state.renameCollection);
  const deleteCollection = useAppStore('collections', (state) => state.deleteCollection);
  const [collectionToRename, setCollectionToRename] = useState(null);
  const [collectionToDelete, setCollectionToDelete] = useState(null);

  function getActions(collection) {
    return [
      { label: 'Rename', icon: Pencil, onPress: () => setCollectionToRename(collection) },
      {
        label: 'Delete',
        icon: Trash,
        tone: 'error',
        onPress: () => setCollectionToDelete(collection),
      },
    ];
  }

  function confirmDeletion() {
    setCollectionToDelete(null);
    deleteCollection(collectionToDelete.id);
    onDeleted?.();
  }

  const sheet = (
    <>
      {collectionToRename && (
        <CollectionNameSheet
          title="Rename collection"
          submitLabel="Save"
          initialName={collectionToRename.name}
          onSave={(name) => renameCollection(collectionToRename.id, name)}
          onClose={() => setCollectionToRename(null)}
        />
      )}
      {collectionToDelete && (
        <ConfirmSheet
          title="Delete this collection?"
          message={`“${collectionToDelete.name}” will be deleted. Its downloads, notes and bookmarks stay in your library.`}
          confirmLabel="Delete collection"
          onConfirm={confirmDeletion}
          onClose={() => setCollectionToDelete(null)}
        />
      )}
    </>
  );
  return { getActions, sheet };
}
