import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import { useDependencies, useIsOnline } from '../../context';
import { revokeSignedOutToken } from '../../operations/session';

/** Notifies TanStack Query of reconnects and returns to the foreground, so stale data refetches. */
export function useConnectionEffects() {
  const dependencies = useDependencies();
  const isOnline = useIsOnline();

  useEffect(() => {
    onlineManager.setOnline(isOnline);
    if (isOnline) {
      revokeSignedOutToken(dependencies);
    }
  }, [dependencies, isOnline]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) =>
      focusManager.setFocused(appState === 'active'),
    );
    return () => subscription.remove();
  }, []);
}
