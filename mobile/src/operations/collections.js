import { saveDocument } from './savedDocuments';

/** Returns the new collection's id. Throws an `AppError` for a `name` that is not valid. */
export function createCollection({ services, stores }, name) {
  const collectionId = services.createUuid();
  stores.collections.getState().addCollection(collectionId, name);
  return collectionId;
}

export function addToCollection(dependencies, collectionId, document) {
  saveDocument(dependencies, document);
  dependencies.stores.collections.getState().addDocument(collectionId, document);
}
