import { router, useLocalSearchParams } from 'expo-router';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import UserRoundX from 'lucide-react-native/icons/user-round-x';

import { ModerationScreen } from './ModerationScreen';
import { QueueRow } from './QueueRow';
import { OnlineGate } from '../../components/Gates';
import { PagedList } from '../../components/PagedList';
import { ITEM_KINDS, sumQueueCounts } from '../../lib/moderation';
import { useModerationQueue } from '../../queries/moderation';
import { Button, EmptyState, IconButton, ScrollArea, SkeletonRows, Tabs, TopBar } from '../../ui';

const ALL_KINDS_TAB = 'all';

function buildTab(value, label, count) {
  return { value, label: count ? `${label} (${count})` : label };
}

function listTabs(counts = {}) {
  return [
    buildTab(ALL_KINDS_TAB, 'All', sumQueueCounts(counts)),
    ...ITEM_KINDS.map(({ value, tabLabel, countName }) =>
      buildTab(value, tabLabel, counts[countName]),
    ),
  ];
}

function QueueList({ query, kind }) {
  // The previous tab's response keeps the counts on screen, but its items are of another kind.
  if (query.isPlaceholderData) {
    return (
      <ScrollArea>
        <SkeletonRows />
      </ScrollArea>
    );
  }
  return (
    <PagedList
      key={kind}
      query={query}
      renderItem={(item) => <QueueRow item={item} queueKind={kind} />}
      emptyState={
        <EmptyState
          icon={CircleCheck}
          tone="success"
          title="All caught up"
          message="Nothing here is waiting for a decision."
        >
          <Button
            label="Check again"
            variant="outlined"
            isBusy={query.isFetching}
            onPress={query.refetch}
          />
        </EmptyState>
      }
    />
  );
}

function Queue() {
  const params = useLocalSearchParams();
  const kind = ITEM_KINDS.find(({ value }) => value === params.kind)?.value;
  const query = useModerationQueue(kind);
  return (
    <>
      <TopBar
        title="Moderation queue"
        subtitle="Oldest first"
        actions={
          <IconButton
            icon={UserRoundX}
            label="Suspended students"
            onPress={() => router.navigate('/moderation/suspensions')}
          />
        }
      >
        <Tabs
          tabs={listTabs(query.data?.counts)}
          value={kind ?? ALL_KINDS_TAB}
          onChange={(value) => router.setParams({ kind: value })}
        />
      </TopBar>
      <OnlineGate message="Connect to review uploads and reports.">
        <QueueList query={query} kind={kind} />
      </OnlineGate>
    </>
  );
}

export function QueueScreen() {
  return (
    <ModerationScreen>
      <Queue />
    </ModerationScreen>
  );
}
