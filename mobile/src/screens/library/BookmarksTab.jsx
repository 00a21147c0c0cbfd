import { router } from 'expo-router';
import Bookmark from 'lucide-react-native/icons/bookmark';
import { useState } from 'react';

import { DocumentRow } from '../../components/documents/DocumentRow';
import { BookmarkRow } from '../../components/library/BookmarkRow';
import { BookmarkSheet } from '../../components/library/BookmarkSheet';
import { getDocumentKey } from '../../lib/documents';
import { getReaderHref } from '../../lib/routes';
import { useBookmarkGroups } from '../../queries/bookmarks';
import { Button, EmptyState, List, openTab, RowCard } from '../../ui';

export function BookmarksTab() {
  const [editedBookmark, setEditedBookmark] = useState(null);

  function renderGroup({ document, bookmarks }) {
    return (
      <RowCard>
        <DocumentRow document={document} />
        {bookmarks.map((bookmark) => (
          <BookmarkRow
            key={bookmark.page}
            bookmark={bookmark}
            onPress={() => router.navigate(getReaderHref(document, bookmark.page))}
            onEdit={() => setEditedBookmark({ document, page: bookmark.page })}
          />
        ))}
      </RowCard>
    );
  }

  return (
    <>
      <List
        variant="cards"
        items={useBookmarkGroups()}
        getKey={({ document }) => getDocumentKey(document)}
        renderItem={renderGroup}
        emptyState={
          <EmptyState
            icon={Bookmark}
            title="No bookmarks yet"
            message="Tap Bookmark while you read to come straight back to that page."
          >
            <Button label="Find something to read" onPress={() => openTab('/search')} />
          </EmptyState>
        }
      />
      {editedBookmark && (
        <BookmarkSheet {...editedBookmark} onClose={() => setEditedBookmark(null)} />
      )}
    </>
  );
}
