import { createBookmarksStore } from './bookmarks';
import { createCatalogueStore } from './catalogue';
import { createCollectionsStore } from './collections';
import { createDocumentsStore } from './documents';
import { createDownloadsStore } from './downloads';
import { createDraftsStore } from './drafts';
import { createEntitlementsStore } from './entitlements';
import { createInstallationStore } from './installation';
import { createNotesStore } from './notes';
import { createPinnedCoursesStore } from './pinnedCourses';
import { createPrefsStore } from './prefs';
import { createProgressStore } from './progress';
import { createReadCacheStore } from './readCache';
import { createReceiptsStore } from './receipts';
import { createSessionStore } from './session';
import { createThumbnailsStore } from './thumbnails';
import { createTransfersStore } from './transfers';

/** Each store has its own files, so a page change never rewrites the notes. */
export function createStores({ files }) {
  return {
    bookmarks: createBookmarksStore(files),
    catalogue: createCatalogueStore(files),
    collections: createCollectionsStore(files),
    documents: createDocumentsStore(files),
    downloads: createDownloadsStore(files),
    drafts: createDraftsStore(files),
    entitlements: createEntitlementsStore(files),
    installation: createInstallationStore(files),
    notes: createNotesStore(files),
    pinnedCourses: createPinnedCoursesStore(files),
    prefs: createPrefsStore(files),
    progress: createProgressStore(files),
    readCache: createReadCacheStore(files),
    receipts: createReceiptsStore(files),
    session: createSessionStore(files),
    thumbnails: createThumbnailsStore(files),
    transfers: createTransfersStore(),
  };
}

export function listPersistedStores(stores) {
  return Object.values(stores).filter((store) => 'hydrateStore' in store);
}
