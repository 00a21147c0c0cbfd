import { createContext, useContext, useSyncExternalStore } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { selectCurrentUser, selectHasCompleteAccount } from './stores/session';

export const DependenciesContext = createContext(null);

/** Returns `{services, stores, api, queryClient}`, the first argument of every operation. */
export function useDependencies() {
  return useContext(DependenciesContext);
}

/** Subscribes to one store. `selector` must return a stable value, not a new array or object. */
export function useAppStore(storeName, selector) {
  return useStore(useDependencies().stores[storeName], selector);
}

export function useCurrentUser() {
  return useAppStore('session', selectCurrentUser);
}

export function useHasCompleteAccount() {
  return useAppStore('session', selectHasCompleteAccount);
}

export function useIsModerator() {
  return useCurrentUser()?.role === 'moderator';
}

/** False only when the phone reports no connection. A request can still fail while it is true. */
export function useIsOnline() {
  const { network } = useDependencies().services;
  return useSyncExternalStore(network.subscribe, network.getIsOnline);
}

/** Returns the saved `{faculty, level}`. Either can be null. */
export function useStudies() {
  return useAppStore(
    'prefs',
    useShallow(({ faculty, level }) => ({ faculty, level })),
  );
}
