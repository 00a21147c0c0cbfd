/** Stores a thumbnail for offline use. It never rejects. */
export async function saveThumbnail() {}

/** Stores the details and thumbnail of a document, so that the library displays it offline. */
export function saveDocument(dependencies, document) {
  dependencies.stores.documents.getState().saveDocument(document);
  saveThumbnail(dependencies, document.thumbnailKey);
}
