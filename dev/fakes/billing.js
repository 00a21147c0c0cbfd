import { buildAnswerKey } from './fixtures';
import { SUBSCRIPTION_PRODUCT_ID } from '../../mobile/src/lib/billing';
import { formatNaira } from '../../mobile/src/lib/format';
import { unavailableBilling } from '../../mobile/src/services/billing';
import { createPersistedStore } from '../../mobile/src/stores/createPersistedStore';

const SUBSCRIPTION_PRICE_NAIRA = 1500;
const STATES_BY_ACTION = { complete: 'active', expire: 'expired', refund: 'refunded' };

export function isOwnedPurchase({ state }) {
  return state === 'active' || state === 'pending';
}

/** `server/dev/fake_store.py` accepts this token format. */
export function buildFakeReceipt({ id, productId, userId, state }) {
  const token = `fake:${id}:${productId}:${userId}${state === 'pending' ? ':pending' : ''}`;
  return { store: 'google_play', productId, token };
}

/**
 * The billing service of one store account. `stateStore` is not among the app's stores, so its
 * purchases outlive an erase of the app's data.
 *
 * With `fetch`, key prices and `changePurchase` use the dev server at `apiUrl`. Without it, the
 * fake makes no request and every key has the fixture's price.
 */
export function createFakeBilling({ apiUrl, files, fetch }) {
  const stateStore = createPersistedStore({
    files,
    name: 'fakeBilling',
    initialState: { outcome: 'success', isAvailable: true, hasKeyProducts: true, purchases: [] },
    createActions: () => ({}),
  });
  let hydration = null;

  async function loadState() {
    hydration ??= stateStore.hydrateStore();
    await hydration;
    return stateStore.getState();
  }

  async function updateState(changes) {
    await loadState();
    stateStore.setState(changes);
    await stateStore.flushStore();
  }

  function listOwnedPurchases() {
    return stateStore.getState().purchases.filter(isOwnedPurchase);
  }

  async function getPriceNaira(productId) {
    if (productId === SUBSCRIPTION_PRODUCT_ID) {
      return SUBSCRIPTION_PRICE_NAIRA;
    }
    if (!stateStore.getState().hasKeyProducts) {
      return null;
    }
    if (!fetch) {
      return buildAnswerKey().priceNaira;
    }
    const response = await fetch(`${apiUrl}/answer-keys/${productId.replace('key_', '')}`);
    return response.ok ? (await response.json()).priceNaira : null;
  }

  async function getProducts(productIds) {
    try {
      const prices = await Promise.all(productIds.map(getPriceNaira));
      const products = productIds.flatMap((productId, index) =>
        prices[index] === null ? [] : { productId, displayPrice: formatNaira(prices[index]) },
      );
      return { status: 'success', products };
    } catch {
      return { status: 'error' };
    }
  }

  async function addPurchase(fields) {
    const { purchases } = stateStore.getState();
    const newPurchase = { id: `${Date.now()}-${purchases.length}`, ...fields };
    await updateState({ purchases: [...purchases, newPurchase] });
    return newPurchase;
  }

  async function purchase(productId, { userId }) {
    const { outcome } = stateStore.getState();
    if (outcome === 'cancelled' || outcome === 'error') {
      return { status: outcome };
    }
    const state = outcome === 'pending' ? 'pending' : 'active';
    const ownedPurchase =
      listOwnedPurchases().find((owned) => owned.productId === productId) ??
      (await addPurchase({ productId, userId, state }));
    return {
      status: ownedPurchase.state === 'pending' ? 'pending' : 'success',
      receipt: buildFakeReceipt(ownedPurchase),
    };
  }

  function restore() {
    return { status: 'success', receipts: listOwnedPurchases().map(buildFakeReceipt) };
  }

  /** `action` is `complete`, `expire` or `refund`. */
  async function changePurchase(changedPurchase, action) {
    const response = await fetch?.(`${apiUrl}/dev/purchases/${action}`, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify({ token: buildFakeReceipt(changedPurchase).token }),
    });
    if (response?.ok === false) {
      throw new Error(`POST /dev/purchases/${action} returned status ${response.status}`);
    }
    const purchases = stateStore
      .getState()
      .purchases.map((saved) =>
        saved.id === changedPurchase.id ? { ...saved, state: STATES_BY_ACTION[action] } : saved,
      );
    await updateState({ purchases });
  }

  async function getAdapter() {
    const { isAvailable } = await loadState();
    return isAvailable ? { getProducts, purchase, restore } : unavailableBilling;
  }

  return {
    getProducts: async (productIds) => (await getAdapter()).getProducts(productIds),
    purchase: async (productId, options) => (await getAdapter()).purchase(productId, options),
    restore: async () => (await getAdapter()).restore(),
    controls: { stateStore, loadState, updateState, changePurchase },
  };
}
