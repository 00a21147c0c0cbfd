import { listRecentReads } from '../stores/progress';

const RETAINED_READ_COUNT = 50;

function listReferencedDocumentKeys({ bookmarks, collections, downloads, notes, progress }) {
  const recentReads = listRecentReads(progress.getState().progressByKey);
  return [
    ...Object.keys(bookmarks.getState().bookmarksByKey),
    ...collections.getState().collections.flatMap(({ documentKeys }) => documentKeys),
    ...Object.keys(downloads.getState().downloadsByKey),
    ...Object.values(notes.getState().notesById).map(({ documentKey }) => documentKey),
    ...recentReads.slice(0, RETAINED_READ_COUNT).map(({ documentKey }) => documentKey),
  ];
}

function listReferencedThumbnailKeys({ documents, pinnedCourses }) {
  return [
    ...Object.values(documents.getState().documentsByKey),
    ...Object.values(pinnedCourses.getState().coursesById).flatMap(({ materials }) => materials),
  ].map(({ thumbnailKey }) => thumbnailKey);
}

/** Removes unreferenced details and thumbnails. Every store must have loaded successfully. */
export async function pruneSavedDocuments({ services, stores }) {
  stores.documents.getState().retainDocuments(new Set(listReferencedDocumentKeys(stores)));

  const referencedKeys = new Set(listReferencedThumbnailKeys(stores));
  const { pathsByThumbnailKey, removeThumbnail } = stores.thumbnails.getState();
  for (const [thumbnailKey, localPath] of Object.entries(pathsByThumbnailKey)) {
    if (!referencedKeys.has(thumbnailKey)) {
      removeThumbnail(thumbnailKey);
      await services.files.deleteFile(localPath);
    }
  }
}
