import { router } from 'expo-router';
import Bookmark from 'lucide-react-native/icons/bookmark';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import Flag from 'lucide-react-native/icons/flag';
import FolderPlus from 'lucide-react-native/icons/folder-plus';
import Info from 'lucide-react-native/icons/info';
import { useState } from 'react';
import { View } from 'react-native';

import { ReportSheet } from '../../components/community/ReportSheet';
import { AddToCollectionSheet } from '../../components/library/AddToCollectionSheet';
import { BookmarkRow } from '../../components/library/BookmarkRow';
import { BookmarkSheet } from '../../components/library/BookmarkSheet';
import { useRequireAccount } from '../../components/useRequireAccount';
import { describeDocument, getMaterialId, isPublicDocument } from '../../lib/documents';
import { formatCount } from '../../lib/format';
import { useBookmarks } from '../../queries/bookmarks';
import { ActionSheet, IconButton, Sheet } from '../../ui';

function BookmarkListSheet({ bookmarks, onGoToPage, onEdit, onClose }) {
  return (
    <Sheet title="Bookmarks" onClose={onClose}>
      <View>
        {bookmarks.map((bookmark) => (
          <BookmarkRow
            key={bookmark.page}
            bookmark={bookmark}
            onPress={() => {
              onClose();
              onGoToPage(bookmark.page);
            }}
            onEdit={() => onEdit(bookmark.page)}
          />
        ))}
      </View>
    </Sheet>
  );
}

export function ReaderMenu({ document, onGoToPage }) {
  const requireAccount = useRequireAccount();
  const bookmarks = useBookmarks(document);
  const [sheet, setSheet] = useState(null);
  const materialId = getMaterialId(document);
  const closeSheet = () => setSheet(null);

  const actions = [
    bookmarks.length > 0 && {
      label: 'Bookmarks',
      description: formatCount(bookmarks.length, 'page'),
      icon: Bookmark,
      onPress: () => setSheet({ name: 'bookmarkList' }),
    },
    {
      label: 'Add to collection',
      icon: FolderPlus,
      onPress: () => setSheet({ name: 'collection' }),
    },
    materialId && {
      label: document.kind === 'material' ? 'Details' : 'Question details',
      icon: Info,
      onPress: () => router.navigate(`/materials/${materialId}`),
    },
    isPublicDocument(document) && {
      label: 'Report',
      icon: Flag,
      onPress: () => requireAccount(() => setSheet({ name: 'report' })),
    },
  ];
  return (
    <>
      <IconButton icon={EllipsisVertical} label="More" onPress={() => setSheet({ name: 'menu' })} />
      {sheet?.name === 'menu' && (
        <ActionSheet
          title={describeDocument(document).title}
          actions={actions}
          onClose={closeSheet}
        />
      )}
      {sheet?.name === 'bookmarkList' && (
        <BookmarkListSheet
          bookmarks={bookmarks}
          onGoToPage={onGoToPage}
          onEdit={(page) => setSheet({ name: 'bookmark', page })}
          onClose={closeSheet}
        />
      )}
      {sheet?.name === 'bookmark' && (
        <BookmarkSheet document={document} page={sheet.page} onClose={closeSheet} />
      )}
      {sheet?.name === 'collection' && (
        <AddToCollectionSheet document={document} onClose={closeSheet} />
      )}
      {sheet?.name === 'report' && (
        <ReportSheet targetType={document.kind} targetId={document.id} onClose={closeSheet} />
      )}
    </>
  );
}
