import { syncEntitlements } from '../../src/operations/entitlements';
import { purchaseProduct } from '../../src/operations/purchases';
import { deleteAccount, eraseDeviceData, signOut } from '../../src/operations/session';
import {
  launchDependencies,
  rejectWithCode,
  relaunchDependencies,
  signInAsUser,
  stallCall,
} from '../support/dependencies';
import { getKeyAccess, respondWithEntitlements } from '../support/entitlements';
import {
  BUYER,
  KEY_PRODUCT_ID,
  launchBuyer,
  OTHER_USER,
  overridePurchaseResult,
} from '../support/purchases';

const respondWithProcessing = respondWithEntitlements([], 'processing');

async function relaunchAndSync(previousLaunch, api) {
  const dependencies = await relaunchDependencies(previousLaunch, { api });
  await syncEntitlements(dependencies);
  return dependencies;
}

/** Starts a purchase that never finishes, then launches again without flushing the stores. */
async function killDuringPurchase(firstLaunch) {
  purchaseProduct(firstLaunch, KEY_PRODUCT_ID);
  await jest.advanceTimersByTimeAsync(0);
  return launchDependencies({ services: firstLaunch.services });
}

describe('a receipt', () => {
  it.each([
    ['a connection failure', rejectWithCode('network_error')],
    ['a timeout', rejectWithCode('timeout')],
    ['401', rejectWithCode('invalid_token', 401)],
    ['403 from a proxy', rejectWithCode('http_error', 403)],
    ['408', rejectWithCode('request_timeout', 408)],
    ['429', rejectWithCode('rate_limited', 429)],
    ['503', rejectWithCode('store_unavailable', 503)],
    ['result processing', respondWithProcessing],
  ])('is posted again at the next launch after %s', async (_, verifyReceipt) => {
    const firstLaunch = await launchBuyer({ verifyReceipt });
    const result = await purchaseProduct(firstLaunch, KEY_PRODUCT_ID);

    const secondLaunch = await relaunchAndSync(firstLaunch);

    expect([result, getKeyAccess(firstLaunch)]).toEqual(['processing', 'locked']);
    expect(getKeyAccess(secondLaunch)).toBe('granted');
  });

  it.each([
    ['purchase_owned_by_another_account', rejectWithCode('purchase_owned_by_another_account', 409)],
    ['invalid_receipt', rejectWithCode('invalid_receipt', 422)],
    ['unknown_product', rejectWithCode('unknown_product', 422)],
    ['test_purchase_not_allowed', rejectWithCode('test_purchase_not_allowed', 422)],
    ['invalid_request', rejectWithCode('invalid_request', 422)],
    ['purchase_not_granted', respondWithEntitlements([], 'not_granted')],
  ])('is not posted again after %s', async (code, verifyReceipt) => {
    const firstLaunch = await launchBuyer({ verifyReceipt });
    await expect(purchaseProduct(firstLaunch, KEY_PRODUCT_ID)).rejects.toMatchObject({ code });

    const { api } = await relaunchAndSync(firstLaunch);

    expect(api.verifyReceipt).not.toHaveBeenCalled();
  });

  it('is not posted again after it is granted', async () => {
    const firstLaunch = await launchBuyer();
    await purchaseProduct(firstLaunch, KEY_PRODUCT_ID);

    const { api } = await relaunchAndSync(firstLaunch);

    expect(api.verifyReceipt).not.toHaveBeenCalled();
  });

  it('is not posted as another user', async () => {
    const firstLaunch = await launchBuyer({ verifyReceipt: respondWithProcessing });
    await purchaseProduct(firstLaunch, KEY_PRODUCT_ID);
    await signInAsUser(firstLaunch, OTHER_USER);

    const { api } = await relaunchAndSync(firstLaunch);

    expect(api.verifyReceipt).not.toHaveBeenCalled();
  });

  it('is not posted when the user changes during the payment', async () => {
    const dependencies = await launchBuyer();
    overridePurchaseResult(dependencies, async (result) => {
      await signInAsUser(dependencies, OTHER_USER);
      return result;
    });

    await purchaseProduct(dependencies, KEY_PRODUCT_ID);

    expect(dependencies.api.verifyReceipt).not.toHaveBeenCalled();
  });

  it('is posted when its buyer signs in again', async () => {
    const firstLaunch = await launchBuyer({ verifyReceipt: respondWithProcessing });
    await purchaseProduct(firstLaunch, KEY_PRODUCT_ID);
    await signOut(firstLaunch);
    await signInAsUser(firstLaunch, BUYER);

    expect(getKeyAccess(await relaunchAndSync(firstLaunch))).toBe('granted');
  });

  it('survives an erase of the device by a guest', async () => {
    const firstLaunch = await launchBuyer({ verifyReceipt: respondWithProcessing });
    await purchaseProduct(firstLaunch, KEY_PRODUCT_ID);
    await signOut(firstLaunch);

    await eraseDeviceData(firstLaunch);
    await signInAsUser(firstLaunch, BUYER);

    expect(getKeyAccess(await relaunchAndSync(firstLaunch))).toBe('granted');
  });

  it("is removed with its buyer's account", async () => {
    const dependencies = await launchBuyer({ verifyReceipt: respondWithProcessing });
    await purchaseProduct(dependencies, KEY_PRODUCT_ID);

    await deleteAccount(dependencies);

    expect(dependencies.stores.receipts.getState().queuedReceipts).toEqual([]);
  });

  it('survives a kill during verification', async () => {
    const dependencies = await killDuringPurchase(await launchBuyer({ verifyReceipt: stallCall }));
    await dependencies.services.billing.controls.updateState({ isAvailable: false });

    await syncEntitlements(dependencies);

    expect(getKeyAccess(dependencies)).toBe('granted');
  });

  it('is recovered from the store after a kill during the payment', async () => {
    const firstLaunch = await launchBuyer();
    overridePurchaseResult(firstLaunch, stallCall);
    const dependencies = await killDuringPurchase(firstLaunch);

    await syncEntitlements(dependencies);

    expect(getKeyAccess(dependencies)).toBe('granted');
  });

  it.each(['pending', 'error'])('is recovered after status %s with no receipt', async (status) => {
    const dependencies = await launchBuyer();
    overridePurchaseResult(dependencies, () => ({ status }));
    await Promise.allSettled([purchaseProduct(dependencies, KEY_PRODUCT_ID)]);

    await syncEntitlements(dependencies);

    expect(getKeyAccess(dependencies)).toBe('granted');
  });

  it('is no longer requested from the store 3 days after a failed payment', async () => {
    const dependencies = await launchBuyer();
    await dependencies.services.billing.controls.updateState({ outcome: 'error' });
    await Promise.allSettled([purchaseProduct(dependencies, KEY_PRODUCT_ID)]);
    jest.setSystemTime(new Date('2027-01-12T18:00:00Z'));
    await syncEntitlements(dependencies);
    const restore = jest.spyOn(dependencies.services.billing, 'restore');

    await syncEntitlements(dependencies);

    expect(restore).not.toHaveBeenCalled();
  });
});
