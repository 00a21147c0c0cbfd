import UserRoundCheck from 'lucide-react-native/icons/user-round-check';

import { ModerationScreen } from './ModerationScreen';
import { RestrictedUserList } from '../../components/community/RestrictedUserList';
import { OnlineGate } from '../../components/Gates';
import { formatDate } from '../../lib/dates';
import { useReinstateUser } from '../../queries/decisions';
import { useSuspendedUsers } from '../../queries/moderation';
import { EmptyState, TopBar } from '../../ui';

function SuspendedUserList() {
  return (
    <RestrictedUserList
      query={useSuspendedUsers()}
      mutation={useReinstateUser()}
      actionLabel="Reinstate"
      getSubtitle={({ suspendedAt }) => `Suspended ${formatDate(suspendedAt)}`}
      emptyState={
        <EmptyState
          icon={UserRoundCheck}
          title="Nobody is suspended"
          message="A student you suspend from a report shows here, where you can reinstate them."
        />
      }
    />
  );
}

export function SuspendedUsersScreen() {
  return (
    <ModerationScreen>
      <TopBar title="Suspended students" />
      <OnlineGate message="Connect to see who is suspended.">
        <SuspendedUserList />
      </OnlineGate>
    </ModerationScreen>
  );
}
