import { getCurrentUserId, sendRequestAsUser } from './currentUser';
import { deleteDocumentFiles } from './documentFiles';
import { clearEntitlements } from './entitlements';
import { EXPORT_DIRECTORY } from './exportAccountData';
import { CATALOGUE_QUERY_KEY, invalidateQueryKeys, REQUESTS_QUERY_KEY } from '../api/queryKeys';
import { isTransientError } from '../lib/errors';
import { listPersistedStores } from '../stores/createStores';
import { DRAFTS_DIRECTORY } from '../stores/drafts';
import { selectCurrentUser } from '../stores/session';

const TOKEN_KEY = 'sessionToken';
const SIGNED_OUT_TOKEN_KEY = 'signedOutToken';

export function getRequestHeaders(stores) {
  const { token } = stores.session.getState();
  return {
    'X-Installation-Id': stores.installation.getState().installationId,
    ...(token && { Authorization: `Bearer ${token}` }),
  };
}

/** Ignores a token that has no saved user: the iOS keychain outlives an uninstall. */
export async function restoreSession({ services, stores }) {
  const { user, updateSession } = stores.session.getState();
  if (user) {
    updateSession({ token: await services.secureStore.getItem(TOKEN_KEY) });
  }
}

/** Handles a 401. The library, the drafts and downloaded keys stay. */
export async function expireSession({ services, stores, queryClient }) {
  const { token, updateSession } = stores.session.getState();
  updateSession({ token: null, isSignInRequired: true });
  if (token) {
    await services.secureStore.deleteItem(TOKEN_KEY);
    queryClient.invalidateQueries();
  }
}

async function clearAccountData(dependencies) {
  await dependencies.stores.drafts.eraseStore();
  await dependencies.services.files.deleteDirectory(DRAFTS_DIRECTORY);
  await dependencies.services.files.deleteDirectory(EXPORT_DIRECTORY);
  await clearEntitlements(dependencies);
}

export async function signIn(dependencies, { email, code }) {
  const { api, services, stores, queryClient } = dependencies;
  const { token, user } = await api.verifySignInCode(email, code);
  const previousUser = stores.session.getState().user;
  const isAnotherUser = previousUser !== null && previousUser.id !== user.id;
  if (isAnotherUser) {
    await stores.session.eraseStore();
    await clearAccountData(dependencies);
  }

  await services.secureStore.setItem(TOKEN_KEY, token);
  const { faculty, level, updatePrefs } = stores.prefs.getState();
  updatePrefs({
    hasSeenWelcome: true,
    faculty: user.faculty ?? faculty,
    level: user.level ?? level,
  });
  const { updateSession } = stores.session.getState();
  updateSession({ user });
  // The token is set last, so that a session that the screen shows survives a kill.
  await Promise.allSettled([stores.prefs.flushStore(), stores.session.flushStore()]);
  updateSession({ token });
  if (isAnotherUser) {
    queryClient.resetQueries();
  } else {
    queryClient.invalidateQueries();
  }
  revokeSignedOutToken(dependencies);
}

async function updateAccount({ api, stores, queryClient }, { id, displayName }, changes) {
  const user = await sendRequestAsUser(stores, id, () => api.updateProfile(changes));
  stores.session.getState().updateSession({ user });
  if (user.displayName !== displayName) {
    // Cached materials, solutions and posts hold the previous name.
    invalidateQueryKeys(queryClient, [CATALOGUE_QUERY_KEY, REQUESTS_QUERY_KEY]);
  }
}

/** `changes` always hold `faculty` and `level`. A guest's are saved on the device only. */
export async function updateProfile(dependencies, changes) {
  const { stores } = dependencies;
  const user = selectCurrentUser(stores.session.getState());
  if (user) {
    await updateAccount(dependencies, user, changes);
  }
  stores.prefs.getState().updatePrefs({ faculty: changes.faculty, level: changes.level });
}

/** Revokes the token of the last sign-out. Offline, it stays queued for the next call. */
export async function revokeSignedOutToken({ api, services }) {
  const token = await services.secureStore.getItem(SIGNED_OUT_TOKEN_KEY);
  if (token === null) {
    return;
  }
  try {
    await api.revokeToken(token);
  } catch (error) {
    if (isTransientError(error)) {
      return;
    }
  }
  await services.secureStore.deleteItem(SIGNED_OUT_TOKEN_KEY);
}

async function endSession(dependencies) {
  const { services, stores, queryClient } = dependencies;
  stores.session.getState().updateSession({ token: null });
  await services.secureStore.deleteItem(TOKEN_KEY);
  await clearAccountData(dependencies);
  await stores.session.eraseStore();
  queryClient.resetQueries();
}

/** Works offline, because the user of a shared phone can change without a connection. */
export async function signOut(dependencies) {
  const { services, stores } = dependencies;
  await services.secureStore.setItem(SIGNED_OUT_TOKEN_KEY, stores.session.getState().token);
  await endSession(dependencies);
  revokeSignedOutToken(dependencies);
}

/** Queued receipts stay, because they can be the payments of another user of this phone. */
export async function eraseDeviceData(dependencies) {
  const { stores } = dependencies;
  await endSession(dependencies);
  await deleteDocumentFiles(dependencies);
  const retainedStores = [stores.installation, stores.receipts];
  const erasedStores = listPersistedStores(stores).filter(
    (store) => !retainedStores.includes(store),
  );
  await Promise.all(erasedStores.map((store) => store.eraseStore()));
}

export async function deleteAccount(dependencies) {
  const { api, stores } = dependencies;
  const userId = getCurrentUserId(stores);
  await api.deleteAccount();
  stores.receipts.getState().removeUserPurchases(userId);
  await eraseDeviceData(dependencies);
}
