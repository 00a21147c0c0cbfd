import Hand from 'lucide-react-native/icons/hand';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState } from 'react';

import { FeedFilters } from './FeedFilters';
import { RequestCard, RequestCardsSkeleton } from './RequestCard';
import { OnlineGate } from '../../components/Gates';
import { PagedList } from '../../components/PagedList';
import { TabHeader } from '../../components/TabHeader';
import { useNavigateWithAccount } from '../../components/useRequireAccount';
import { useCurrentUser } from '../../context';
import { formatOpenRequestCount } from '../../lib/requests';
import { buildHref } from '../../lib/routes';
import { useRequestFeed } from '../../queries/requests';
import { Button, EmptyState, IconTile, ListRow, RowCard, Screen } from '../../ui';

const NO_FILTERS = { course: null, state: null, isMine: false, isUnread: false };

function EmptyFeed({ hasFilters, onClearFilters, onAsk }) {
  return hasFilters ? (
    <EmptyState
      icon={SearchX}
      title="No requests match"
      message="Clear the filters to see every request."
    >
      <Button label="Clear filters" variant="outlined" onPress={onClearFilters} />
    </EmptyState>
  ) : (
    <EmptyState
      icon={MessagesSquare}
      title="No requests yet"
      message="Can't find a paper or a handout? Ask, and other students can share it."
    >
      <Button label="Post the first request" onPress={onAsk} />
    </EmptyState>
  );
}

export function CommunityScreen() {
  const [selectedFilters, setFilters] = useState(NO_FILTERS);
  // The tab stays mounted through sign-out, and these two filters need a token.
  const filters = useCurrentUser()
    ? selectedFilters
    : { ...selectedFilters, isMine: false, isUnread: false };
  const query = useRequestFeed(filters);
  const navigateWithAccount = useNavigateWithAccount();

  function openRequestForm() {
    navigateWithAccount(buildHref('/requests/new', { courseCode: filters.course }));
  }

  return (
    <Screen>
      <TabHeader title="Community">
        <FeedFilters
          filters={filters}
          onChange={(changes) => setFilters((current) => ({ ...current, ...changes }))}
        />
      </TabHeader>
      <OnlineGate message="Community needs a connection. Your downloads and notes still work.">
        <PagedList
          query={query}
          variant="cards"
          skeleton={<RequestCardsSkeleton cardCount={4} />}
          header={
            query.data && (
              <RowCard>
                <ListRow
                  leading={<IconTile icon={Hand} />}
                  title="Ask for a material"
                  subtitle={formatOpenRequestCount(query.data)}
                  onPress={openRequestForm}
                />
              </RowCard>
            )
          }
          renderItem={(request) => <RequestCard request={request} />}
          emptyState={
            <EmptyFeed
              hasFilters={Object.values(filters).some(Boolean)}
              onClearFilters={() => setFilters(NO_FILTERS)}
              onAsk={openRequestForm}
            />
          }
          // A new key returns the list to its top when the filters change.
          key={JSON.stringify(filters)}
        />
      </OnlineGate>
    </Screen>
  );
}
