import { getCurrentUserId } from './currentUser';
import { refreshEntitlements, submitQueuedReceipts, submitReceipt } from './entitlements';
import { isFinalRejection, SUBSCRIPTION_PRODUCT_ID } from '../lib/billing';
import { AppError } from '../lib/errors';
import { selectHasProduct } from '../stores/entitlements';

/** Resolves with the store's `{subscription, key}` price texts, null for a product that it lacks. */
export async function fetchPrices({ services }, keyProductId) {
  const productIds = [SUBSCRIPTION_PRODUCT_ID, keyProductId].filter(Boolean);
  const { status, code, products } = await services.billing.getProducts(productIds);
  if (status !== 'success') {
    throw new AppError(code ?? 'billing_failed', `getProducts returned status ${status}`);
  }
  if (products.length === 0) {
    throw new AppError('products_not_found', `the store has none of productIds ${productIds}`);
  }
  const findPrice = (id) =>
    products.find(({ productId }) => productId === id)?.displayPrice ?? null;
  return { subscription: findPrice(SUBSCRIPTION_PRODUCT_ID), key: findPrice(keyProductId) };
}

/** Ignores `save_failed`: a full disk must not stop a paid receipt from reaching the server. */
async function flushReceipts(stores) {
  await Promise.allSettled([stores.receipts.flushStore()]);
}

async function submitNewReceipt(dependencies, queuedReceipt) {
  dependencies.stores.receipts.getState().enqueueReceipt(queuedReceipt);
  await flushReceipts(dependencies.stores);
  try {
    return await submitReceipt(dependencies, queuedReceipt);
  } catch (error) {
    if (isFinalRejection(error)) {
      throw error;
    }
    return 'processing';
  }
}

/**
 * Buys `productId` for the signed-in user. Resolves with `granted`, `cancelled`, `processing` (the
 * receipt is queued) or `deferred` (the payment is pending and has no receipt yet).
 */
export async function purchaseProduct(dependencies, productId) {
  const { services, stores } = dependencies;
  const { addIntent, removeIntent, setRejection } = stores.receipts.getState();
  const userId = getCurrentUserId(stores);
  setRejection(null);

  // Prevents a payment while the server is unreachable, or for a product that the account has.
  await refreshEntitlements(dependencies, userId);
  if (selectHasProduct(stores.entitlements.getState(), productId)) {
    return 'granted';
  }

  const intent = { userId, productId, createdAt: Date.now() };
  addIntent(intent);
  await flushReceipts(stores);
  const { status, code, receipt } = await services.billing.purchase(productId, { userId });
  if (status === 'cancelled') {
    removeIntent(intent);
    return 'cancelled';
  }
  if (status === 'error') {
    // The intent stays, because the store can fail after it has charged.
    throw new AppError(code ?? 'purchase_failed', `purchase of productId ${productId} failed`);
  }
  return receipt ? submitNewReceipt(dependencies, { userId, receipt }) : 'deferred';
}

/**
 * Posts every receipt of the store account as the signed-in user. Resolves with `{grantedCount,
 * processingCount, error}`, where `error` is the first failure other than a lapsed purchase.
 */
export async function restorePurchases(dependencies) {
  const { services, stores } = dependencies;
  const { enqueueReceipt, setRejection } = stores.receipts.getState();
  const userId = getCurrentUserId(stores);
  setRejection(null);
  await refreshEntitlements(dependencies, userId);

  const { status, code, receipts } = await services.billing.restore();
  if (status !== 'success') {
    throw new AppError(code ?? 'billing_failed', `restore returned status ${status}`);
  }
  receipts.forEach((receipt) => enqueueReceipt({ userId, receipt }));
  await flushReceipts(stores);

  const outcomes = await submitQueuedReceipts(dependencies, userId);
  return {
    grantedCount: outcomes.filter(({ result }) => result === 'granted').length,
    processingCount: outcomes.filter(({ result }) => result === 'processing').length,
    error: outcomes.find(({ error }) => error && error.code !== 'purchase_not_granted')?.error,
  };
}
