import { THUMBNAILS_DIRECTORY } from './documentFiles';
import { transferFile } from './transferFile';
import { getDocumentQueryKey } from '../api/queryKeys';
import { getDocumentKey } from '../lib/documents';

/** Stores a thumbnail for offline use. It never rejects: the next call tries again. */
export async function saveThumbnail(dependencies, thumbnailKey) {
  const { thumbnails, transfers } = dependencies.stores;
  const isSaved = thumbnailKey in thumbnails.getState().pathsByThumbnailKey;
  if (!thumbnailKey || isSaved || thumbnailKey in transfers.getState().percentsByFileKey) {
    return;
  }
  const localPath = `${THUMBNAILS_DIRECTORY}/${thumbnailKey}`;
  await transferFile(dependencies, { fileKey: thumbnailKey }, localPath, {
    retryDelaysMs: [],
  }).then(
    () => thumbnails.getState().addThumbnail(thumbnailKey, localPath),
    () => {},
  );
}

/** The library outlives sign-out, so it omits what only an author or a moderator may see. */
function omitPrivateFields(document) {
  // The store merges, so an omitted `thumbnailKey` keeps the one that was saved before a takedown.
  const { thumbnailKey, rejectReason, ...publicFields } = document;
  const { status, solutions } = document;
  return {
    ...(status === 'approved' ? document : publicFields),
    ...(solutions && { solutions: solutions.filter((solution) => solution.status === 'approved') }),
  };
}

/** Stores the details and thumbnail of a document, so that the library displays it offline. */
export function saveDocument(dependencies, document) {
  const savedDocument = omitPrivateFields(document);
  dependencies.stores.documents.getState().saveDocument(savedDocument);
  saveThumbnail(dependencies, savedDocument.thumbnailKey);
}

async function fetchDocument(dependencies, { kind, id }) {
  const { api, stores } = dependencies;
  const fetchDetails = {
    material: api.getMaterial,
    solution: api.getSolution,
    key: api.getAnswerKey,
  }[kind];
  const document = { ...(await fetchDetails(id)), kind };
  if (getDocumentKey(document) in stores.documents.getState().documentsByKey) {
    saveDocument(dependencies, document);
  }
  return document;
}

export function getDocumentQueryOptions(dependencies, documentRef) {
  return {
    queryKey: getDocumentQueryKey(documentRef),
    queryFn: () => fetchDocument(dependencies, documentRef),
  };
}

/**
 * Resolves with details whose `fileKey` the server serves. Those of a key are always fetched,
 * because replacing a key's file deletes the previous one.
 */
export function fetchCurrentDocument(dependencies, documentRef) {
  return dependencies.queryClient.fetchQuery({
    ...getDocumentQueryOptions(dependencies, documentRef),
    ...(documentRef.kind === 'key' && { staleTime: 0 }),
  });
}
