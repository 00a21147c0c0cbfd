import { router, useFocusEffect } from 'expo-router';
import { useCallback, useRef } from 'react';

import { useDependencies } from '../context';
import { selectHasCompleteAccount } from '../stores/session';

/**
 * Returns `requireAccount(action)`. For a guest it opens sign-in, and runs `action` when this
 * screen regains focus with an account. The calling component must stay mounted meanwhile.
 */
export function useRequireAccount() {
  const { session } = useDependencies().stores;
  const pendingActionRef = useRef(null);

  useFocusEffect(
    useCallback(() => {
      const pendingAction = pendingActionRef.current;
      pendingActionRef.current = null;
      if (selectHasCompleteAccount(session.getState())) {
        pendingAction?.();
      }
    }, [session]),
  );

  return function requireAccount(action) {
    if (selectHasCompleteAccount(session.getState())) {
      action();
    } else {
      pendingActionRef.current = action;
      router.navigate('/sign-in');
    }
  };
}

/** Returns `navigateWithAccount(href)`, which opens a screen that needs an account. */
export function useNavigateWithAccount() {
  const requireAccount = useRequireAccount();
  return (href) => requireAccount(() => router.navigate(href));
}
