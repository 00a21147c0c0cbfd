import { router } from 'expo-router';
import Hand from 'lucide-react-native/icons/hand';
import House from 'lucide-react-native/icons/house';
import LibraryBig from 'lucide-react-native/icons/library-big';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Search from 'lucide-react-native/icons/search';
import StickyNote from 'lucide-react-native/icons/sticky-note';
import Upload from 'lucide-react-native/icons/upload';
import { useState } from 'react';

import { useNavigateWithAccount } from '../../components/useRequireAccount';
import { useUnreadCounts } from '../../queries/unread';
import { ActionSheet, BottomBar } from '../../ui';

export const TABS = [
  { name: 'index', label: 'Home', icon: House },
  { name: 'search', label: 'Search', icon: Search },
  { name: 'library', label: 'Library', icon: LibraryBig },
  { name: 'community', label: 'Community', icon: MessagesSquare },
];

function useCreateActions() {
  const navigateWithAccount = useNavigateWithAccount();
  return [
    {
      label: 'Upload',
      description: 'Share a past question or your notes',
      icon: Upload,
      onPress: () => navigateWithAccount('/uploads/new'),
    },
    {
      label: 'Ask for a material',
      description: 'Another student may have it',
      icon: Hand,
      onPress: () => navigateWithAccount('/requests/new'),
    },
    {
      label: 'New note',
      description: 'Private, and saved on this phone',
      icon: NotebookPen,
      onPress: () => router.navigate('/notes/new'),
    },
    {
      label: 'Quick sticky',
      description: 'Jot something down before you forget',
      icon: StickyNote,
      onPress: () => router.navigate('/notes/new?isSticky=true'),
    },
  ];
}

export function TabBar({ activeName, onSelect }) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const createActions = useCreateActions();
  const { requestCount } = useUnreadCounts();
  const tabs = TABS.map((tab) =>
    tab.name === 'community' ? { ...tab, badgeCount: requestCount } : tab,
  );
  return (
    <>
      <BottomBar
        tabs={tabs}
        activeName={activeName}
        onSelect={onSelect}
        actionLabel="Create"
        onAction={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <ActionSheet title="Create" actions={createActions} onClose={() => setIsSheetOpen(false)} />
      )}
    </>
  );
}
