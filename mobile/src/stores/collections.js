import { createPersistedStore } from './createPersistedStore';
import { moveItem } from '../lib/arrays';
import { parseCollectionName } from '../lib/collections';
import { getDocumentKey } from '../lib/documents';

function createActions(set, get) {
  function listOtherCollections(id) {
    return get().collections.filter((collection) => collection.id !== id);
  }

  function updateCollection(id, getChanges) {
    set({
      collections: get().collections.map((collection) =>
        collection.id === id ? { ...collection, ...getChanges(collection) } : collection,
      ),
    });
  }

  return {
    addCollection(id, nameText) {
      const { collections } = get();
      const name = parseCollectionName(nameText, collections);
      set({ collections: [{ id, name, documentKeys: [] }, ...collections] });
    },
    renameCollection(id, nameText) {
      const name = parseCollectionName(nameText, listOtherCollections(id));
      updateCollection(id, () => ({ name }));
    },
    deleteCollection: (id) => set({ collections: listOtherCollections(id) }),
    moveCollection: (fromIndex, toIndex) =>
      set({ collections: moveItem(get().collections, fromIndex, toIndex) }),
    addDocument: (id, documentRef) =>
      updateCollection(id, ({ documentKeys }) => ({
        documentKeys: [...new Set([...documentKeys, getDocumentKey(documentRef)])],
      })),
    removeDocument: (id, documentRef) =>
      updateCollection(id, ({ documentKeys }) => ({
        documentKeys: documentKeys.filter((key) => key !== getDocumentKey(documentRef)),
      })),
    /** Moves `documentRef` to the index of `targetRef`. */
    moveDocument: (id, documentRef, targetRef) =>
      updateCollection(id, ({ documentKeys }) => ({
        documentKeys: moveItem(
          documentKeys,
          documentKeys.indexOf(getDocumentKey(documentRef)),
          documentKeys.indexOf(getDocumentKey(targetRef)),
        ),
      })),
  };
}

/** Collections as `{id, name, documentKeys}`. Both arrays are in the order that the user chose. */
export function createCollectionsStore(files) {
  return createPersistedStore({
    files,
    name: 'collections',
    initialState: { collections: [] },
    createActions,
  });
}
