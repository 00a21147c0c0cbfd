import UserRoundCheck from 'lucide-react-native/icons/user-round-check';

import { RestrictedUserList } from '../../components/community/RestrictedUserList';
import { AccountGate, OnlineGate } from '../../components/Gates';
import { formatDate } from '../../lib/dates';
import { useBlockedUsers, useUnblockUser } from '../../queries/blocks';
import { Button, EmptyState, openTab, Screen, TopBar } from '../../ui';

export function BlockedUsersScreen() {
  const query = useBlockedUsers();
  const unblockMutation = useUnblockUser();
  return (
    <Screen>
      <TopBar title="Blocked students" />
      <AccountGate message="Sign in to see the students you blocked.">
        <OnlineGate message="Connect to see the students you blocked.">
          <RestrictedUserList
            query={query}
            mutation={unblockMutation}
            actionLabel="Unblock"
            getSubtitle={({ createdAt }) => `Blocked ${formatDate(createdAt)}`}
            emptyState={
              <EmptyState
                icon={UserRoundCheck}
                title="Nobody is blocked"
                message="To stop seeing someone's requests and replies, open the menu beside their name in Community."
              >
                <Button
                  label="Open Community"
                  variant="outlined"
                  onPress={() => openTab('/community')}
                />
              </EmptyState>
            }
          />
        </OnlineGate>
      </AccountGate>
    </Screen>
  );
}
