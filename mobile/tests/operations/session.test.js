import { createFakeFiles } from '../../../dev/fakes/files';
import { buildUser } from '../../../dev/fakes/fixtures';
import { CATALOGUE_QUERY_KEY } from '../../src/api/queryKeys';
import { exportAccountData } from '../../src/operations/exportAccountData';
import {
  deleteAccount,
  eraseDeviceData,
  expireSession,
  getRequestHeaders,
  revokeSignedOutToken,
  signOut,
  updateProfile,
} from '../../src/operations/session';
import {
  deferResponse,
  launchDependencies,
  rejectWithCode,
  relaunchDependencies,
  signInAsUser,
} from '../support/dependencies';
import { getLibraryState, launchWithLibrary } from '../support/library';

const PRIVATE_QUERY_KEY = [...CATALOGUE_QUERY_KEY, 'private'];

async function launchWithData(api) {
  const dependencies = await launchWithLibrary({ api, user: buildUser() });
  dependencies.stores.drafts.getState().saveDraft('request', { body: 'Any past test?' });
  dependencies.queryClient.setQueryData(PRIVATE_QUERY_KEY, 'cached');
  return dependencies;
}

function hasDraft({ stores }) {
  return 'request' in stores.drafts.getState().draftsByName;
}

function getAuthorization({ stores }) {
  return getRequestHeaders(stores).Authorization;
}

async function readAllFiles({ services: { files } }) {
  await jest.advanceTimersByTimeAsync(0);
  return (await Promise.all(files.listPaths().map((path) => files.readText(path)))).join('\n');
}

describe('a session', () => {
  it('survives a restart', async () => {
    const dependencies = await relaunchDependencies(await launchWithData());

    expect(getAuthorization(dependencies)).toBe('Bearer token-user-1');
  });

  it('keeps its token out of the JSON files', async () => {
    const content = await readAllFiles(await launchWithData());

    expect(content).toContain('Amaka Obi');
    expect(content).not.toContain('token-user-1');
  });

  it('ignores a token that the keychain kept through a reinstall', async () => {
    const { services } = await launchWithData();

    const dependencies = await launchDependencies({
      services: { ...services, files: createFakeFiles() },
    });

    expect(getAuthorization(dependencies)).toBeUndefined();
  });

  it('launches signed out when the secure store fails', async () => {
    const previousLaunch = await launchWithData();
    previousLaunch.services.secureStore.getItem = () => Promise.reject(new Error('keystore error'));

    expect(getAuthorization(await relaunchDependencies(previousLaunch))).toBeUndefined();
  });

  it("copies the account's faculty and level to the device", async () => {
    const { stores } = await launchDependencies({
      user: buildUser({ faculty: 'faculty-1', level: 300 }),
    });

    expect(stores.prefs.getState()).toMatchObject({ faculty: 'faculty-1', level: 300 });
  });
});

describe.each([
  ['sign-out', signOut],
  [
    "another user's sign-in",
    async (dependencies) => {
      await expireSession(dependencies);
      await signInAsUser(dependencies, buildUser({ id: 'user-2', email: 'tunde@example.com' }));
    },
  ],
])('%s', (_name, changeUser) => {
  it('clears cached server data', async () => {
    const dependencies = await launchWithData();

    await changeUser(dependencies);

    expect(dependencies.queryClient.getQueryData(PRIVATE_QUERY_KEY)).toBeUndefined();
  });

  it('clears drafts', async () => {
    const dependencies = await launchWithData();

    await changeUser(dependencies);

    expect(hasDraft(await relaunchDependencies(dependencies))).toBe(false);
  });

  it("leaves the previous user's email in no file", async () => {
    const dependencies = await launchWithData();
    await exportAccountData(dependencies);

    await changeUser(dependencies);

    expect(await readAllFiles(dependencies)).not.toContain('amaka@example.com');
  });

  it.each([
    ['updateProfile', updateProfile],
    ['exportAccountData', exportAccountData],
  ])('discards a late response of %s', async (methodName, runOperation) => {
    const dependencies = await launchWithData();
    const resolveResponse = deferResponse(dependencies.api[methodName]);
    const operation = runOperation(dependencies, { faculty: null, level: null });

    await changeUser(dependencies);
    resolveResponse(buildUser());
    await Promise.allSettled([operation]);

    expect(await readAllFiles(dependencies)).not.toContain('amaka@example.com');
  });

  it('keeps the library', async () => {
    const dependencies = await launchWithData();
    const expectedState = getLibraryState(dependencies);

    await changeUser(dependencies);

    expect(getLibraryState(await relaunchDependencies(dependencies))).toEqual(expectedState);
  });
});

describe('updateProfile', () => {
  it.each([
    ['invalidates the cached catalogue after a change of name', 'Amaka Eze', true],
    ['keeps the cached catalogue when the name is unchanged', 'Amaka Obi', false],
  ])('%s', async (_name, displayName, expected) => {
    const dependencies = await launchWithData();

    await updateProfile(dependencies, { displayName, faculty: null, level: 300 });

    expect(dependencies.queryClient.getQueryState(PRIVATE_QUERY_KEY).isInvalidated).toBe(expected);
  });
});

describe('signOut', () => {
  it('revokes the token', async () => {
    const dependencies = await launchWithData();

    await signOut(dependencies);
    await jest.advanceTimersByTimeAsync(0);

    expect(dependencies.api.revokeToken).toHaveBeenCalledWith('token-user-1');
  });

  it('revokes the token later when it ran offline', async () => {
    const offlineLaunch = await launchWithData({ revokeToken: rejectWithCode('network_error') });
    await signOut(offlineLaunch);
    const onlineLaunch = await relaunchDependencies(offlineLaunch);

    await revokeSignedOutToken(onlineLaunch);

    expect(onlineLaunch.api.revokeToken).toHaveBeenCalledWith('token-user-1');
  });
});

describe('a 401', () => {
  it('stops sending the token', async () => {
    const dependencies = await launchWithData();

    await expireSession(dependencies);

    expect(getAuthorization(await relaunchDependencies(dependencies))).toBeUndefined();
  });

  it('keeps the library', async () => {
    const dependencies = await launchWithData();
    const expectedState = getLibraryState(dependencies);

    await expireSession(dependencies);

    expect(getLibraryState(await relaunchDependencies(dependencies))).toEqual(expectedState);
  });

  it('keeps the drafts when the same user signs in again', async () => {
    const dependencies = await launchWithData();

    await expireSession(dependencies);
    await signInAsUser(dependencies, buildUser());

    expect(hasDraft(dependencies)).toBe(true);
  });
});

describe('deleteAccount', () => {
  it('erases the library after the request succeeds', async () => {
    const emptyState = getLibraryState(await launchDependencies());
    const dependencies = await launchWithData();

    await deleteAccount(dependencies);

    expect(getLibraryState(await relaunchDependencies(dependencies))).toEqual(emptyState);
  });

  it('keeps the library when the request fails', async () => {
    const dependencies = await launchWithData({ deleteAccount: rejectWithCode('timeout') });
    const expectedState = getLibraryState(dependencies);

    await expect(deleteAccount(dependencies)).rejects.toMatchObject({ code: 'timeout' });

    expect(getLibraryState(await relaunchDependencies(dependencies))).toEqual(expectedState);
  });
});

describe('eraseDeviceData', () => {
  it('keeps the installation id, so that the daily quota does not reset', async () => {
    const dependencies = await launchDependencies();
    const headers = getRequestHeaders(dependencies.stores);

    await eraseDeviceData(dependencies);

    expect(getRequestHeaders((await relaunchDependencies(dependencies)).stores)).toEqual(headers);
  });
});
