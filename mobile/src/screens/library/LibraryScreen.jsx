import { router, useLocalSearchParams } from 'expo-router';

import { BookmarksTab } from './BookmarksTab';
import { DownloadsTab } from './DownloadsTab';
import { SaveErrorBanner } from '../../components/library/SaveErrorBanner';
import { TabHeader } from '../../components/TabHeader';
import { Screen, Tabs } from '../../ui';
import { CollectionsTab } from '../collections/CollectionsTab';
import { NotesTab } from '../notes/NotesTab';

const LIBRARY_TABS = [
  { value: 'downloads', label: 'Downloads', Content: DownloadsTab },
  { value: 'collections', label: 'Collections', Content: CollectionsTab },
  { value: 'notes', label: 'Notes & stickies', Content: NotesTab },
  { value: 'bookmarks', label: 'Bookmarks', Content: BookmarksTab },
];

export function LibraryScreen() {
  const params = useLocalSearchParams();
  const activeTab = LIBRARY_TABS.find(({ value }) => value === params.tab) ?? LIBRARY_TABS[0];
  return (
    <Screen>
      <TabHeader title="Library">
        <Tabs
          tabs={LIBRARY_TABS}
          value={activeTab.value}
          onChange={(tab) => router.setParams({ tab })}
        />
      </TabHeader>
      <SaveErrorBanner />
      <activeTab.Content />
    </Screen>
  );
}
