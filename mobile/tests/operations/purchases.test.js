import {
  buildEntitlementPage,
  buildKeyEntitlement,
  buildSubscription,
} from '../../../dev/fakes/api/billing';
import { buildAnswerKey, buildUser } from '../../../dev/fakes/fixtures';
import { SUBSCRIPTION_PRODUCT_ID } from '../../src/lib/billing';
import { syncEntitlements } from '../../src/operations/entitlements';
import { fetchPrices, purchaseProduct, restorePurchases } from '../../src/operations/purchases';
import { deleteAccount, eraseDeviceData, signOut } from '../../src/operations/session';
import { unavailableBilling } from '../../src/services/billing';
import {
  launchDependencies,
  rejectWith,
  relaunchDependencies,
  signInAs,
  stayPending,
} from '../support/dependencies';
import { deferResponse, getKeyAccess, respondWithEntitlements } from '../support/entitlements';

const KEY_PRODUCT_ID = buildAnswerKey().productId;
const BUYER = buildUser();
const OTHER_USER = buildUser({ id: 'user-2' });
const respondWithProcessing = respondWithEntitlements([], 'processing');

function launchBuyer(api) {
  return launchDependencies({ user: BUYER, api });
}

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

/** The store records the next purchase, but the app receives the result of `getResult`. */
function overridePurchaseResult({ services: { billing } }, getResult) {
  const { purchase } = billing;
  jest
    .spyOn(billing, 'purchase')
    .mockImplementationOnce(async (productId, options) =>
      getResult(await purchase(productId, options)),
    );
}

function listStorePurchases({ services }) {
  return services.billing.controls.stateStore.getState().purchases;
}

describe('fetchPrices', () => {
  it('rejects with billing_unavailable in the release build', async () => {
    const prices = fetchPrices({ services: { billing: unavailableBilling } });

    await expect(prices).rejects.toMatchObject({ code: 'billing_unavailable' });
  });

  it('rejects when the store has neither product', async () => {
    const billing = { getProducts: async () => ({ status: 'success', products: [] }) };

    const prices = fetchPrices({ services: { billing } }, KEY_PRODUCT_ID);

    await expect(prices).rejects.toMatchObject({ code: 'products_not_found' });
  });
});

describe('purchaseProduct', () => {
  it('passes the user id to the store', async () => {
    const dependencies = await launchBuyer();

    await purchaseProduct(dependencies, KEY_PRODUCT_ID);

    expect(listStorePurchases(dependencies)).toMatchObject([{ userId: BUYER.id }]);
  });

  it('posts nothing for a cancelled purchase', async () => {
    const dependencies = await launchBuyer();
    await dependencies.services.billing.controls.updateState({ outcome: 'cancelled' });

    expect(await purchaseProduct(dependencies, KEY_PRODUCT_ID)).toBe('cancelled');
    expect(dependencies.api.verifyReceipt).not.toHaveBeenCalled();
  });

  it.each([
    ['the key', buildKeyEntitlement()],
    ['the subscription', buildSubscription()],
  ])('takes no payment from an account that has %s', async (_, entitlement) => {
    const dependencies = await launchBuyer({
      listEntitlements: respondWithEntitlements([entitlement]),
    });

    expect(await purchaseProduct(dependencies, KEY_PRODUCT_ID)).toBe('granted');
    expect(listStorePurchases(dependencies)).toEqual([]);
  });

  it('takes no payment while the server is unreachable', async () => {
    const dependencies = await launchBuyer({ listEntitlements: rejectWith('network_error') });

    const purchase = purchaseProduct(dependencies, KEY_PRODUCT_ID);

    await expect(purchase).rejects.toMatchObject({ code: 'network_error' });
    expect(listStorePurchases(dependencies)).toEqual([]);
  });

  it('posts the receipt when it cannot be saved', async () => {
    const dependencies = await launchBuyer();
    overridePurchaseResult(dependencies, (result) => {
      jest.spyOn(dependencies.services.files, 'writeText').mockRejectedValue(new Error('ENOSPC'));
      return result;
    });

    await purchaseProduct(dependencies, KEY_PRODUCT_ID);

    expect(getKeyAccess(dependencies)).toBe('granted');
  });

  it('keeps the grant when an older list of entitlements arrives later', async () => {
    const dependencies = await launchBuyer();
    const olderResponse = buildEntitlementPage([]);
    const resolveResponse = deferResponse(dependencies.api.listEntitlements);
    const sync = syncEntitlements(dependencies);
    await jest.advanceTimersByTimeAsync(1000);
    await purchaseProduct(dependencies, KEY_PRODUCT_ID);

    resolveResponse(olderResponse);
    await sync;

    expect(getKeyAccess(dependencies)).toBe('granted');
  });
});

describe('a receipt', () => {
  it.each([
    ['a connection failure', rejectWith('network_error')],
    ['a timeout', rejectWith('timeout')],
    ['401', rejectWith('invalid_token', 401)],
    ['403 from a proxy', rejectWith('http_error', 403)],
    ['408', rejectWith('request_timeout', 408)],
    ['429', rejectWith('rate_limited', 429)],
    ['503', rejectWith('store_unavailable', 503)],
    ['result processing', respondWithProcessing],
  ])('is posted again at the next launch after %s', async (_, verifyReceipt) => {
    const firstLaunch = await launchBuyer({ verifyReceipt });
    const result = await purchaseProduct(firstLaunch, KEY_PRODUCT_ID);

    const secondLaunch = await relaunchAndSync(firstLaunch);

    expect([result, getKeyAccess(firstLaunch)]).toEqual(['processing', 'locked']);
    expect(getKeyAccess(secondLaunch)).toBe('granted');
  });

  it.each([
    ['purchase_owned_by_another_account', rejectWith('purchase_owned_by_another_account', 409)],
    ['invalid_receipt', rejectWith('invalid_receipt', 422)],
    ['unknown_product', rejectWith('unknown_product', 422)],
    ['test_purchase_not_allowed', rejectWith('test_purchase_not_allowed', 422)],
    ['invalid_request', rejectWith('invalid_request', 422)],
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
    await signInAs(firstLaunch, OTHER_USER);

    const { api } = await relaunchAndSync(firstLaunch);

    expect(api.verifyReceipt).not.toHaveBeenCalled();
  });

  it('is not posted when the user changes during the payment', async () => {
    const dependencies = await launchBuyer();
    overridePurchaseResult(dependencies, async (result) => {
      await signInAs(dependencies, OTHER_USER);
      return result;
    });

    await purchaseProduct(dependencies, KEY_PRODUCT_ID);

    expect(dependencies.api.verifyReceipt).not.toHaveBeenCalled();
  });

  it('is posted when its buyer signs in again', async () => {
    const firstLaunch = await launchBuyer({ verifyReceipt: respondWithProcessing });
    await purchaseProduct(firstLaunch, KEY_PRODUCT_ID);
    await signOut(firstLaunch);
    await signInAs(firstLaunch, BUYER);

    expect(getKeyAccess(await relaunchAndSync(firstLaunch))).toBe('granted');
  });

  it('survives an erase of the device by a guest', async () => {
    const firstLaunch = await launchBuyer({ verifyReceipt: respondWithProcessing });
    await purchaseProduct(firstLaunch, KEY_PRODUCT_ID);
    await signOut(firstLaunch);

    await eraseDeviceData(firstLaunch);
    await signInAs(firstLaunch, BUYER);

    expect(getKeyAccess(await relaunchAndSync(firstLaunch))).toBe('granted');
  });

  it("is removed with its buyer's account", async () => {
    const dependencies = await launchBuyer({ verifyReceipt: respondWithProcessing });
    await purchaseProduct(dependencies, KEY_PRODUCT_ID);

    await deleteAccount(dependencies);

    expect(dependencies.stores.receipts.getState().queuedReceipts).toEqual([]);
  });

  it('survives a kill during verification', async () => {
    const dependencies = await killDuringPurchase(
      await launchBuyer({ verifyReceipt: stayPending }),
    );
    await dependencies.services.billing.controls.updateState({ isAvailable: false });

    await syncEntitlements(dependencies);

    expect(getKeyAccess(dependencies)).toBe('granted');
  });

  it('is recovered from the store after a kill during the payment', async () => {
    const firstLaunch = await launchBuyer();
    overridePurchaseResult(firstLaunch, stayPending);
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

describe('restorePurchases', () => {
  it('grants a purchase to a new account after account deletion', async () => {
    const dependencies = await launchBuyer();
    await purchaseProduct(dependencies, KEY_PRODUCT_ID);
    await deleteAccount(dependencies);
    await signInAs(dependencies, OTHER_USER);

    expect(await restorePurchases(dependencies)).toEqual({ grantedCount: 1, processingCount: 0 });
    expect(getKeyAccess(dependencies)).toBe('granted');
  });

  it('continues after a rejected receipt, and reports it', async () => {
    const dependencies = await launchBuyer();
    const code = 'purchase_owned_by_another_account';
    await dependencies.services.billing.purchase(SUBSCRIPTION_PRODUCT_ID, {
      userId: OTHER_USER.id,
    });
    await dependencies.services.billing.purchase(KEY_PRODUCT_ID, { userId: BUYER.id });
    dependencies.api.verifyReceipt.mockImplementationOnce(rejectWith(code, 409));

    expect(await restorePurchases(dependencies)).toMatchObject({
      grantedCount: 1,
      error: { code },
    });
  });
});
