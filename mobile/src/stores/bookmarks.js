import { createPersistedStore } from './createPersistedStore';
import { getDocumentKey } from '../lib/documents';
import { omitKey } from '../lib/objects';

const NO_BOOKMARKS = [];

export function selectBookmarks(state, documentRef) {
  return state.bookmarksByKey[getDocumentKey(documentRef)] ?? NO_BOOKMARKS;
}

/** Each document's `{page, label}` bookmarks in page order. `label` can be null. */
export function createBookmarksStore(files) {
  return createPersistedStore({
    files,
    name: 'bookmarks',
    initialState: { bookmarksByKey: {} },
    createActions: (set, get) => {
      function listOtherBookmarks(documentRef, page) {
        return selectBookmarks(get(), documentRef).filter((bookmark) => bookmark.page !== page);
      }

      function setBookmarks(documentRef, bookmarks) {
        const documentKey = getDocumentKey(documentRef);
        const { bookmarksByKey } = get();
        set({
          bookmarksByKey:
            bookmarks.length > 0
              ? { ...bookmarksByKey, [documentKey]: bookmarks.sort((a, b) => a.page - b.page) }
              : omitKey(bookmarksByKey, documentKey),
        });
      }

      return {
        /** Replaces the bookmark that `page` already has. */
        saveBookmark: (documentRef, page, label = '') =>
          setBookmarks(documentRef, [
            ...listOtherBookmarks(documentRef, page),
            { page, label: label.trim() || null },
          ]),
        removeBookmark: (documentRef, page) =>
          setBookmarks(documentRef, listOtherBookmarks(documentRef, page)),
      };
    },
  });
}
