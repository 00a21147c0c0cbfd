import {
  buildEntitlementPage,
  buildKeyEntitlement,
  buildSubscription,
} from '../../../dev/fakes/api/billing';
import { SUBSCRIPTION_PRODUCT_ID } from '../../src/lib/billing';
import { syncEntitlements } from '../../src/operations/entitlements';
import { fetchPrices, purchaseProduct, restorePurchases } from '../../src/operations/purchases';
import { deleteAccount } from '../../src/operations/session';
import { unavailableBilling } from '../../src/services/billing';
import { deferResponse, failWrites, rejectWithCode, signInAsUser } from '../support/dependencies';
import { getKeyAccess, respondWithEntitlements } from '../support/entitlements';
import {
  BUYER,
  KEY_PRODUCT_ID,
  launchBuyer,
  OTHER_USER,
  overridePurchaseResult,
} from '../support/purchases';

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
    const dependencies = await launchBuyer({ listEntitlements: rejectWithCode('network_error') });

    const purchase = purchaseProduct(dependencies, KEY_PRODUCT_ID);

    await expect(purchase).rejects.toMatchObject({ code: 'network_error' });
    expect(listStorePurchases(dependencies)).toEqual([]);
  });

  it('posts the receipt when it cannot be saved', async () => {
    const dependencies = await launchBuyer();
    overridePurchaseResult(dependencies, (result) => {
      failWrites(dependencies);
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

describe('restorePurchases', () => {
  it('grants a purchase to a new account after account deletion', async () => {
    const dependencies = await launchBuyer();
    await purchaseProduct(dependencies, KEY_PRODUCT_ID);
    await deleteAccount(dependencies);
    await signInAsUser(dependencies, OTHER_USER);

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
    dependencies.api.verifyReceipt.mockImplementationOnce(rejectWithCode(code, 409));

    expect(await restorePurchases(dependencies)).toMatchObject({
      grantedCount: 1,
      error: { code },
    });
  });
});
