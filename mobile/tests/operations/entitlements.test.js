import {
  buildEntitlementPage,
  buildKeyEntitlement,
  buildSubscription,
} from '../../../dev/fakes/api/billing';
import { buildUser } from '../../../dev/fakes/fixtures';
import { syncEntitlements } from '../../src/operations/entitlements';
import { expireSession, signOut } from '../../src/operations/session';
import {
  deferResponse,
  launchDependencies,
  rejectWithCode,
  relaunchDependencies,
  signInAsUser,
} from '../support/dependencies';
import { getKeyAccess, respondWithEntitlements } from '../support/entitlements';

const KEY_PATH = 'documents/downloads/key-1.pdf';
const MATERIAL_PATH = 'documents/downloads/material-1.pdf';
const BEFORE_EXPIRY = new Date('2027-01-20T18:00:00Z');
const IN_GRACE_PERIOD = new Date('2027-02-08T18:00:00Z');
const AFTER_GRACE_PERIOD = new Date('2027-02-11T18:00:00Z');
const RENEWED_SUBSCRIPTION = buildSubscription({ expiresAt: '2027-03-07T18:00:00Z' });

const READABLE = { keyAccess: 'granted', hasKeyFile: true, theme: 'dark' };
const LOCKED = { keyAccess: 'unverified', hasKeyFile: true, theme: 'dark' };
const REMOVED = { keyAccess: 'locked', hasKeyFile: false, theme: 'light' };

async function addDownload({ services, stores }, kind, localPath) {
  await services.files.writeText(localPath, '%PDF');
  stores.downloads.getState().addDownload({ kind, id: `${kind}-1`, localPath, sizeBytes: 4 });
}

/** A subscriber until 7 February, with the dark theme, a downloaded key and a downloaded material. */
async function launchSubscriber(subscriptionFields) {
  const listEntitlements = respondWithEntitlements([buildSubscription(subscriptionFields)]);
  const dependencies = await launchDependencies({ user: buildUser(), api: { listEntitlements } });
  await syncEntitlements(dependencies);
  dependencies.stores.prefs.getState().updatePrefs({ theme: 'dark' });
  await addDownload(dependencies, 'key', KEY_PATH);
  await addDownload(dependencies, 'material', MATERIAL_PATH);
  return dependencies;
}

function getBenefits(dependencies) {
  return {
    keyAccess: getKeyAccess(dependencies),
    hasKeyFile: dependencies.services.files.listPaths().includes(KEY_PATH),
    theme: dependencies.stores.prefs.getState().theme,
  };
}

function syncOnline(dependencies, time, listEntitlements) {
  jest.setSystemTime(time);
  dependencies.services.network.setIsOnline(true);
  dependencies.api.listEntitlements.mockImplementation(listEntitlements);
  return syncEntitlements(dependencies);
}

function syncOffline(dependencies, time) {
  jest.setSystemTime(time);
  dependencies.services.network.setIsOnline(false);
  dependencies.api.listEntitlements.mockImplementation(rejectWithCode('network_error'));
  return syncEntitlements(dependencies);
}

describe('syncEntitlements online', () => {
  it.each(['expired', 'refunded'])('removes the keys and the theme in state %s', async (state) => {
    const dependencies = await launchSubscriber();

    await syncOnline(
      dependencies,
      BEFORE_EXPIRY,
      respondWithEntitlements([buildSubscription({ state })]),
    );

    expect(getBenefits(dependencies)).toEqual(REMOVED);
  });

  it('keeps downloaded materials after a lapse', async () => {
    const dependencies = await launchSubscriber();

    await syncOnline(dependencies, BEFORE_EXPIRY, respondWithEntitlements([]));

    expect(dependencies.services.files.listPaths()).toContain(MATERIAL_PATH);
  });

  it('keeps access to a bought key, but not its download, after a lapse', async () => {
    const dependencies = await launchSubscriber();

    await syncOnline(dependencies, BEFORE_EXPIRY, respondWithEntitlements([buildKeyEntitlement()]));

    expect(getBenefits(dependencies)).toEqual({ ...REMOVED, keyAccess: 'granted' });
  });

  it("locks the other keys of a key's buyer after a lapse", async () => {
    const dependencies = await launchSubscriber();

    await syncOnline(dependencies, BEFORE_EXPIRY, respondWithEntitlements([buildKeyEntitlement()]));

    expect(getKeyAccess(dependencies, 'key-2')).toBe('locked');
  });

  it('locks a refunded key', async () => {
    const dependencies = await launchDependencies({ user: buildUser() });
    const entitlement = buildKeyEntitlement({ state: 'refunded' });

    await syncOnline(dependencies, BEFORE_EXPIRY, respondWithEntitlements([entitlement]));

    expect(getKeyAccess(dependencies)).toBe('locked');
  });

  it.each([true, false])(
    'deletes nothing after a renewal when isAutoRenewing was %s',
    async (isAutoRenewing) => {
      const dependencies = await launchSubscriber({ isAutoRenewing });

      await syncOnline(
        dependencies,
        AFTER_GRACE_PERIOD,
        respondWithEntitlements([RENEWED_SUBSCRIPTION]),
      );

      expect(getBenefits(dependencies)).toEqual(READABLE);
    },
  );

  it('keeps the keys readable when the server reports active past expiresAt', async () => {
    const dependencies = await launchSubscriber();
    const subscription = buildSubscription({ isAutoRenewing: false });

    await syncOnline(dependencies, AFTER_GRACE_PERIOD, respondWithEntitlements([subscription]));

    expect(getBenefits(dependencies)).toEqual(READABLE);
  });

  it.each([
    ['database_unavailable', 503, LOCKED],
    ['timeout', undefined, LOCKED],
    ['invalid_token', 401, LOCKED],
    ['network_error', undefined, REMOVED],
  ])('treats only a connection failure as offline: %s', async (code, status, expected) => {
    const dependencies = await launchSubscriber({ isAutoRenewing: false });

    await syncOnline(dependencies, IN_GRACE_PERIOD, rejectWithCode(code, status));

    expect(getBenefits(dependencies)).toEqual(expected);
  });

  it('deletes nothing before the first response when the saved entitlements are lost', async () => {
    const dependencies = await launchSubscriber();
    await dependencies.stores.entitlements.eraseStore();

    await syncEntitlements(dependencies);

    expect(getBenefits(dependencies)).toEqual(READABLE);
  });
});

describe('syncEntitlements offline', () => {
  it.each([
    ['keeps the keys before expiry', false, BEFORE_EXPIRY, READABLE],
    ['removes the keys after expiry with auto-renewal off', false, IN_GRACE_PERIOD, REMOVED],
    ['keeps the keys in the grace period', true, IN_GRACE_PERIOD, READABLE],
    ['locks the keys after the grace period', true, AFTER_GRACE_PERIOD, LOCKED],
  ])('%s, after a restart', async (_, isAutoRenewing, time, expected) => {
    const dependencies = await relaunchDependencies(await launchSubscriber({ isAutoRenewing }));

    await syncOffline(dependencies, time);

    expect(getBenefits(dependencies)).toEqual(expected);
  });

  it('unlocks the keys when the server confirms the renewal', async () => {
    const dependencies = await launchSubscriber();
    await syncOffline(dependencies, AFTER_GRACE_PERIOD);

    await syncOnline(
      dependencies,
      AFTER_GRACE_PERIOD,
      respondWithEntitlements([RENEWED_SUBSCRIPTION]),
    );

    expect(getBenefits(dependencies)).toEqual(READABLE);
  });

  it('keeps the keys locked after a restart with the clock set backwards', async () => {
    const firstLaunch = await launchSubscriber();
    await syncOffline(firstLaunch, AFTER_GRACE_PERIOD);
    const dependencies = await relaunchDependencies(firstLaunch);

    await syncOffline(dependencies, BEFORE_EXPIRY);

    expect(getBenefits(dependencies)).toEqual(LOCKED);
  });

  it.each([
    ['behind', '2026-01-08T18:00:00Z', '2026-02-08T18:00:00Z', REMOVED],
    ['ahead', '2028-01-08T18:00:00Z', '2028-01-20T18:00:00Z', READABLE],
  ])('corrects a clock that is a year %s', async (_, syncTime, offlineTime, expected) => {
    const dependencies = await launchSubscriber();
    const response = buildEntitlementPage([buildSubscription({ isAutoRenewing: false })]);
    await syncOnline(dependencies, new Date(syncTime), async () => response);

    await syncOffline(dependencies, new Date(offlineTime));

    expect(getBenefits(dependencies)).toEqual(expected);
  });
});

describe('a change of session', () => {
  it('removes the keys and the theme at sign-out', async () => {
    const dependencies = await launchSubscriber();

    await signOut(dependencies);

    expect(getBenefits(dependencies)).toEqual(REMOVED);
  });

  it('keeps the keys readable after a 401 and a restart', async () => {
    const firstLaunch = await launchSubscriber();
    await expireSession(firstLaunch);
    const dependencies = await relaunchDependencies(firstLaunch);

    await syncEntitlements(dependencies);

    expect(getBenefits(dependencies)).toEqual(READABLE);
  });

  it('removes the keys and the theme when another user signs in after a 401', async () => {
    const dependencies = await launchSubscriber();
    await expireSession(dependencies);

    await signInAsUser(dependencies, buildUser({ id: 'user-2' }));

    expect(getBenefits(dependencies)).toEqual(REMOVED);
  });

  it.each([
    ['sign-out', signOut],
    [
      "another user's sign-in",
      (dependencies) => signInAsUser(dependencies, buildUser({ id: 'user-2' })),
    ],
  ])('ignores a response that arrives after %s', async (_, changeSession) => {
    const dependencies = await launchSubscriber();
    const resolveResponse = deferResponse(dependencies.api.listEntitlements);
    const sync = syncEntitlements(dependencies);
    await jest.advanceTimersByTimeAsync(0);
    await changeSession(dependencies);

    resolveResponse(buildEntitlementPage([buildSubscription()]));
    await sync;

    expect(getBenefits(dependencies)).toEqual(REMOVED);
  });
});
