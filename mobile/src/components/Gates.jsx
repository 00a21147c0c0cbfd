import { router } from 'expo-router';
import LogIn from 'lucide-react-native/icons/log-in';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import WifiOff from 'lucide-react-native/icons/wifi-off';

import { useHasCompleteAccount, useIsModerator, useIsOnline } from '../context';
import { Button, EmptyState, goHome, openTab, ScrollArea } from '../ui';

/** Replaces `children` with `message` while the phone reports no connection. */
export function OnlineGate({ message, children }) {
  if (useIsOnline()) {
    return children;
  }
  return (
    <ScrollArea>
      <EmptyState icon={WifiOff} tone="warning" title="You're offline" message={message}>
        <Button label="Open your library" onPress={() => openTab('/library')} />
      </EmptyState>
    </ScrollArea>
  );
}

/** Replaces `children` with `message` and a sign-in button until the student has an account. */
export function AccountGate({ message, children }) {
  if (useHasCompleteAccount()) {
    return children;
  }
  return (
    <ScrollArea>
      <EmptyState icon={LogIn} title="Sign in first" message={message}>
        <Button label="Sign in" onPress={() => router.navigate('/sign-in')} />
      </EmptyState>
    </ScrollArea>
  );
}

/** Mounts `children` only for a moderator. Anyone else can arrive here by a deep link. */
export function ModeratorGate({ children }) {
  if (useIsModerator()) {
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
