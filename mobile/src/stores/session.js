import { createPersistedStore } from './createPersistedStore';

/**
 * `user` is saved here, and `token` in the secure store. After a 401 the user stays without a
 * token, so that the next sign-in can detect a change of user.
 */
export function createSessionStore(files) {
  return createPersistedStore({
    files,
    name: 'session',
    initialState: { user: null },
    createActions: (set) => ({
      token: null,
      isSignInRequired: false,
      updateSession: (changes) => set(changes),
    }),
  });
}

/** Returns the signed-in user, or null for a guest. */
export function selectCurrentUser({ token, user }) {
  return token ? user : null;
}

/** True when the user may buy, post, upload and request. */
export function selectHasCompleteAccount(state) {
  const user = selectCurrentUser(state);
  return Boolean(user?.displayName && user.hasAcceptedTerms);
}
