import { router, usePathname } from 'expo-router';
import { useEffect } from 'react';

import { useAppStore } from '../../context';

/** Opens sign-in after a 401, above the screen that the student was using. */
export function useSignInRedirect() {
  const isSignInRequired = useAppStore('session', (state) => state.isSignInRequired);
  const updateSession = useAppStore('session', (state) => state.updateSession);
  const pathname = usePathname();

  useEffect(() => {
    if (!isSignInRequired) {
      return;
    }
    updateSession({ isSignInRequired: false });
    if (pathname !== '/sign-in') {
      router.navigate('/sign-in?reason=expired');
    }
  }, [isSignInRequired, pathname, updateSession]);
}
