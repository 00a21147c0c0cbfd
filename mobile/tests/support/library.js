import { launchDependencies } from './dependencies';
import { listDocumentPaths, MATERIAL } from './documents';
import { buildNote, putNotes } from './notes';
import { buildCourse } from '../../../dev/fakes/fixtures';
import { addToCollection } from '../../src/operations/collections';
import { downloadDocument } from '../../src/operations/downloads';
import { pinCourse } from '../../src/operations/pinCourse';

/** Launches with the options of `launchDependencies`, and with data in every library store. */
export async function launchWithLibrary(options) {
  const dependencies = await launchDependencies(options);
  const { bookmarks, collections, progress } = dependencies.stores;
  collections.getState().addCollection('collection-1', 'Exams');
  addToCollection(dependencies, 'collection-1', MATERIAL);
  putNotes(dependencies, [buildNote(), buildNote({ id: 'note-2', title: '', isSticky: true })]);
  bookmarks.getState().saveBookmark(MATERIAL, 2);
  progress.getState().saveProgress(MATERIAL, 3);
  await downloadDocument(dependencies, MATERIAL);
  const materials = [{ ...MATERIAL, thumbnailKey: 'material-1.webp' }];
  await pinCourse(dependencies, buildCourse({ materials, solutions: [] }));
  return dependencies;
}

export function getLibraryState({ services, stores }) {
  return {
    bookmarks: stores.bookmarks.getState().bookmarksByKey,
    collections: stores.collections.getState().collections,
    documents: stores.documents.getState().documentsByKey,
    downloads: stores.downloads.getState().downloadsByKey,
    notes: stores.notes.getState().notesById,
    pinnedCourses: stores.pinnedCourses.getState().coursesById,
    progress: stores.progress.getState().progressByKey,
    thumbnails: stores.thumbnails.getState().pathsByThumbnailKey,
    paths: listDocumentPaths({ services }),
  };
}
