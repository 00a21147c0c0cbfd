import { useMemo } from 'react';

import { useAppStore } from '../context';
import { formatCourseSession } from '../lib/documents';
import { selectBookmarks } from '../stores/bookmarks';

export function useBookmarks(documentRef) {
  return useAppStore('bookmarks', (state) => selectBookmarks(state, documentRef));
}

/** Lists `{document, bookmarks}` for each document with a bookmark, by course and session. */
export function useBookmarkGroups() {
  const bookmarksByKey = useAppStore('bookmarks', (state) => state.bookmarksByKey);
  const documentsByKey = useAppStore('documents', (state) => state.documentsByKey);
  return useMemo(
    () =>
      Object.entries(bookmarksByKey)
        .map(([documentKey, bookmarks]) => ({ document: documentsByKey[documentKey], bookmarks }))
        .filter(({ document }) => document)
        .sort((a, b) =>
          formatCourseSession(a.document).localeCompare(formatCourseSession(b.document)),
        ),
    [bookmarksByKey, documentsByKey],
  );
}
