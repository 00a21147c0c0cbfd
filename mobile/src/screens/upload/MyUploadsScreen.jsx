import { router, useIsFocused } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import Upload from 'lucide-react-native/icons/upload';
import { useEffect } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { UnsentDrafts } from './UnsentDrafts';
import { UploadCard } from './UploadCard';
import { AccountGate, OnlineGate } from '../../components/Gates';
import { PagedList } from '../../components/PagedList';
import { useAppStore } from '../../context';
import { selectUnsentDrafts } from '../../operations/uploadDrafts';
import { useUnreadCounts } from '../../queries/unread';
import { useMarkUploadsSeen, useMyUploads } from '../../queries/uploads';
import { Button, EmptyState, IconButton, Screen, TopBar } from '../../ui';

function openUploadForm() {
  router.navigate('/uploads/new');
}

/** Clears the unread badge once the focused screen displays a current list. */
function useMarkDecisionsSeen(query) {
  const isFocused = useIsFocused();
  const { uploadCount } = useUnreadCounts();
  const { mutate: markUploadsSeen } = useMarkUploadsSeen();
  const isListCurrent = isFocused && query.isSuccess && !query.isFetching;

  useEffect(() => {
    if (isListCurrent && uploadCount > 0) {
      markUploadsSeen();
    }
  }, [isListCurrent, uploadCount, markUploadsSeen]);
}

function UploadList() {
  const query = useMyUploads();
  const drafts = useAppStore('drafts', useShallow(selectUnsentDrafts));
  useMarkDecisionsSeen(query);

  return (
    <PagedList
      query={query}
      variant="cards"
      header={drafts.length > 0 && <UnsentDrafts drafts={drafts} />}
      renderItem={(upload) => <UploadCard upload={upload} />}
      emptyState={
        <EmptyState
          icon={Upload}
          title="No uploads yet"
          message="Have a past question or good notes? Share them, and follow their review here."
        >
          <Button label="Upload a paper" onPress={openUploadForm} />
        </EmptyState>
      }
    />
  );
}

export function MyUploadsScreen() {
  return (
    <Screen>
      <TopBar
        title="My uploads"
        actions={<IconButton icon={Plus} label="New upload" onPress={openUploadForm} />}
      />
      <OnlineGate message="Connect to see how the review of your uploads is going.">
        <AccountGate message="Your uploads and their review are kept with your account.">
          <UploadList />
        </AccountGate>
      </OnlineGate>
    </Screen>
  );
}
