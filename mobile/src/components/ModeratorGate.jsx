import ShieldCheck from 'lucide-react-native/icons/shield-check';

import { useCurrentUser } from '../context';
import { Button, EmptyState, goHome, ScrollArea } from '../ui';
import { AccountGate } from './Gates';

/** Mounts `children` only for a moderator. Anyone else can arrive here by a deep link. */
export function ModeratorGate({ children }) {
  if (useCurrentUser()?.role === 'moderator') {
    return children;
  }
  return (
    <AccountGate message="This part of Pastwise is for moderators.">
      <ScrollArea>
        <EmptyState
          icon={ShieldCheck}
          title="For moderators only"
          message="This is where moderators check uploads and reports. You can follow your own uploads from your profile."
        >
          <Button label="Go to Home" onPress={goHome} />
        </EmptyState>
      </ScrollArea>
    </AccountGate>
  );
}
