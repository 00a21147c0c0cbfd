import { router } from 'expo-router';
import Bookmark from 'lucide-react-native/icons/bookmark';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Rows2 from 'lucide-react-native/icons/rows-2';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import { useState } from 'react';

import { PageSlider } from './PageSlider';
import { ReaderToolbar } from './ReaderToolbar';
import { ReadingThemeSheet } from '../../components/billing/ReadingThemeSheet';
import { BookmarkSheet } from '../../components/library/BookmarkSheet';
import { NotesDrawer } from '../../components/library/NotesDrawer';
import { useDependencies } from '../../context';
import { getSplitReaderHref } from '../../lib/routes';
import { saveDocument } from '../../operations/savedDocuments';
import { useBookmarks } from '../../queries/bookmarks';
import { useMaterialAnswerKey } from '../../queries/entitlements';

/** The material is always the top pane, above its key or the open solution. */
function useSplitReaderHref(document) {
  const answerKey = useMaterialAnswerKey(document);
  return document.materialId
    ? getSplitReaderHref({ kind: 'material', id: document.materialId }, document)
    : getSplitReaderHref(document, answerKey && { kind: 'key', id: answerKey.id });
}

export function ReaderControls({ pane, document }) {
  const dependencies = useDependencies();
  const { page, pageCount, goToPage } = pane;
  const bookmarks = useBookmarks(document);
  const splitReaderHref = useSplitReaderHref(document);
  const [sheet, setSheet] = useState(null);
  const isBookmarked = bookmarks.some((bookmark) => bookmark.page === page);
  const closeSheet = () => setSheet(null);

  function bookmarkPage() {
    if (!isBookmarked) {
      saveDocument(dependencies, document);
      dependencies.stores.bookmarks.getState().saveBookmark(document, page);
    }
    // A rotation or a fling can change `page` while the sheet is open.
    setSheet({ name: 'bookmark', page });
  }

  const actions = [
    {
      label: 'Bookmark',
      icon: Bookmark,
      isActive: isBookmarked,
      isDisabled: pageCount === null,
      onPress: bookmarkPage,
    },
    { label: 'Notes', icon: NotebookPen, onPress: () => setSheet({ name: 'notes' }) },
    { label: 'Side by side', icon: Rows2, onPress: () => router.navigate(splitReaderHref) },
    { label: 'Reading theme', icon: SunMoon, onPress: () => setSheet({ name: 'theme' }) },
  ];
  return (
    <>
      <ReaderToolbar actions={actions}>
        {pageCount !== null && (
          <PageSlider page={page} pageCount={pageCount} bookmarks={bookmarks} onChange={goToPage} />
        )}
      </ReaderToolbar>
      {sheet?.name === 'bookmark' && (
        <BookmarkSheet document={document} page={sheet.page} onClose={closeSheet} />
      )}
      {sheet?.name === 'notes' && (
        <NotesDrawer document={document} page={page} onGoToPage={goToPage} onClose={closeSheet} />
      )}
      {sheet?.name === 'theme' && <ReadingThemeSheet onClose={closeSheet} />}
    </>
  );
}
