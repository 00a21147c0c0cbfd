import { router } from 'expo-router';
import LogIn from 'lucide-react-native/icons/log-in';
import WifiOff from 'lucide-react-native/icons/wifi-off';

import { useAppStore, useIsOnline } from '../context';
import { selectHasCompleteAccount } from '../stores/session';
import { Button, EmptyState, openTab, ScrollArea } from '../ui';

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
  if (useAppStore('session', selectHasCompleteAccount)) {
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
