import { Stack } from 'expo-router';

import { renderScreenLayout } from './CrashScreen';
import { useConnectionEffects } from './useConnectionEffects';
import { useSignInRedirect } from './useSignInRedirect';
import { useProfileRefresh } from '../../queries/account';
import { useEntitlementSync } from '../../queries/useEntitlementSync';
import { useLiveEvents } from '../../queries/useLiveEvents';
import { usePendingCapture } from '../upload/usePendingCapture';

/** A separate component, so that a change in these subscriptions does not render the navigator. */
function AppEffects() {
  useConnectionEffects();
  useSignInRedirect();
  useProfileRefresh();
  useEntitlementSync();
  useLiveEvents();
  usePendingCapture();
  return null;
}

export function RootLayout() {
  return (
    <>
      <Stack screenOptions={{ headerShown: false }} screenLayout={renderScreenLayout} />
      <AppEffects />
    </>
  );
}
