import { getCurrentUserId, sendRequestAsUser } from './currentUser';
import { removeKeyDownloads } from './downloads';
import { USAGE_QUERY_KEY } from '../api/queryKeys';
import { isFinalRejection } from '../lib/billing';
import { AppError, isConnectionError } from '../lib/errors';
import { selectQueuedReceipts } from '../stores/receipts';

// Google refunds a purchase that stays unacknowledged for this long.
const INTENT_LIFETIME_MS = 3 * 24 * 60 * 60_000;

async function removeSubscriptionBenefits(dependencies) {
  dependencies.stores.prefs.getState().updatePrefs({ theme: 'light' });
  await removeKeyDownloads(dependencies);
}

/** Without a `verifiedTime` nothing is known, for example when the store's file was unreadable. */
async function enforceLapse(dependencies) {
  const { subscriptionStatus, verifiedTime } = dependencies.stores.entitlements.getState();
  if (subscriptionStatus === 'lapsed' && verifiedTime !== null) {
    await removeSubscriptionBenefits(dependencies);
  }
}

/** Runs at sign-out and at another user's sign-in. Queued receipts stay for their own user. */
export async function clearEntitlements(dependencies) {
  await dependencies.stores.entitlements.eraseStore();
  await removeSubscriptionBenefits(dependencies);
}

/** Calls `sendRequest` as `userId`, and saves the entitlements in its response. */
async function requestEntitlements(dependencies, userId, sendRequest) {
  const { stores, queryClient } = dependencies;
  const initialVerifiedTime = stores.entitlements.getState().verifiedTime;
  const response = await sendRequestAsUser(stores, userId, sendRequest);

  const serverTime = Date.parse(response.serverTime);
  const { items, verifiedTime, saveEntitlements } = stores.entitlements.getState();
  // Closing the store's payment screen starts a sync, which races with the receipt's verification.
  const isSuperseded = verifiedTime !== initialVerifiedTime && verifiedTime > serverTime;
  if (!isSuperseded) {
    saveEntitlements(response.items, serverTime);
  }
  if (stores.entitlements.getState().items !== items) {
    queryClient.invalidateQueries({ queryKey: USAGE_QUERY_KEY });
  }
  await enforceLapse(dependencies);
  return response;
}

export function refreshEntitlements(dependencies, userId) {
  return requestEntitlements(dependencies, userId, () => dependencies.api.listEntitlements());
}

/**
 * Posts a queued receipt, and resolves with `granted` or `processing`. The receipt leaves the
 * queue only when it is granted or finally rejected.
 */
export async function submitReceipt(dependencies, queuedReceipt) {
  const { api, stores } = dependencies;
  const { userId, receipt } = queuedReceipt;
  const { removeReceipt } = stores.receipts.getState();
  try {
    const { result } = await requestEntitlements(dependencies, userId, () =>
      api.verifyReceipt(receipt),
    );
    if (result === 'not_granted') {
      throw new AppError('purchase_not_granted', `productId ${receipt.productId} was not granted`);
    }
    if (result === 'granted') {
      removeReceipt(queuedReceipt);
    }
    return result;
  } catch (error) {
    if (isFinalRejection(error)) {
      removeReceipt(queuedReceipt);
    }
    throw error;
  }
}

/** Posts the queued receipts of `userId`, and resolves with `{result}` or `{error}` for each. */
export async function submitQueuedReceipts(dependencies, userId) {
  const outcomes = [];
  const queuedReceipts = selectQueuedReceipts(dependencies.stores.receipts.getState(), userId);
  for (const queuedReceipt of queuedReceipts) {
    try {
      outcomes.push({ result: await submitReceipt(dependencies, queuedReceipt) });
    } catch (error) {
      outcomes.push({ error });
      if (isConnectionError(error)) {
        break;
      }
    }
  }
  return outcomes;
}

/** Queues the receipts that `purchase` never returned: after a kill, or a deferred payment. */
async function recoverReceipts({ services, stores }, userId) {
  const { intents, enqueueReceipt, removeIntent } = stores.receipts.getState();
  const userIntents = intents.filter((intent) => intent.userId === userId);
  if (userIntents.length === 0) {
    return;
  }
  const { status, receipts } = await services.billing.restore();
  if (status !== 'success') {
    return;
  }
  for (const intent of userIntents) {
    const receipt = receipts.find(({ productId }) => productId === intent.productId);
    if (receipt) {
      enqueueReceipt({ userId, receipt });
    } else if (Date.now() - intent.createdAt > INTENT_LIFETIME_MS) {
      removeIntent(intent);
    }
  }
}

async function retryPurchases(dependencies, userId) {
  await recoverReceipts(dependencies, userId);
  const outcomes = await submitQueuedReceipts(dependencies, userId);
  const rejectedOutcome = outcomes.find(({ error }) => error && isFinalRejection(error));
  if (rejectedOutcome) {
    dependencies.stores.receipts
      .getState()
      .setRejection({ userId, code: rejectedOutcome.error.code });
  }
}

async function applyLapseRules(dependencies, { isOffline }) {
  dependencies.stores.entitlements.getState().updateSubscriptionStatus({ isOffline });
  await enforceLapse(dependencies);
}

/**
 * Refreshes the entitlements, applies the lapse rules and retries undecided purchases. A failed
 * request does not reject: the result is `{error}`, where `error` is null after a success.
 */
export async function syncEntitlements(dependencies) {
  const { services, stores } = dependencies;
  const userId = getCurrentUserId(stores);
  await applyLapseRules(dependencies, { isOffline: !services.network.getIsOnline() });
  if (userId === null) {
    return { error: null };
  }
  try {
    await refreshEntitlements(dependencies, userId);
    await retryPurchases(dependencies, userId);
    return { error: null };
  } catch (error) {
    // A phone with an exhausted data plan still reports a connection.
    if (error.code === 'network_error') {
      await applyLapseRules(dependencies, { isOffline: true });
    }
    return { error };
  }
}
