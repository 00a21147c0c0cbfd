import { formatDate } from './dates';

const RENEWAL_GRACE_PERIOD_MS = 3 * 24 * 60 * 60_000;
const CLOCK_TOLERANCE_MS = 10 * 60_000;

function isActive(entitlement) {
  return entitlement.state === 'active';
}

/** The server reports `active` past `expiresAt` while the store has not answered. */
function isAwaitingStore(subscription, verifiedTime) {
  return Date.parse(subscription.expiresAt) <= verifiedTime;
}

/** Returns the active subscription that expires last, else the latest lapsed one, else null. */
export function findSubscription(entitlements) {
  const [subscription = null] = entitlements
    .filter(({ kind }) => kind === 'subscription')
    .sort((a, b) => isActive(b) - isActive(a) || Date.parse(b.expiresAt) - Date.parse(a.expiresAt));
  return subscription;
}

/** Lists the active single-key entitlements. */
export function listKeyEntitlements(entitlements) {
  return entitlements.filter(
    (entitlement) => entitlement.kind === 'single' && isActive(entitlement),
  );
}

/**
 * Applies the lapse rules of docs/billing.md. Times are epoch milliseconds on the server's clock.
 *
 * @param subscription The result of `findSubscription`.
 * @param conditions.verifiedTime When the server last reported `subscription`.
 * @param conditions.currentTime The device's time, corrected by its offset at `verifiedTime`.
 * @param conditions.maxObservedTime The highest `currentTime` since `verifiedTime`.
 * @returns {'active' | 'unverified' | 'lapsed'} `unverified` locks downloaded keys, and `lapsed`
 *   deletes them. A user who never subscribed is `lapsed`.
 */
export function getSubscriptionStatus(
  subscription,
  { verifiedTime, currentTime, maxObservedTime, isOffline },
) {
  if (subscription === null || !isActive(subscription)) {
    return 'lapsed';
  }
  const expiryTime = Date.parse(subscription.expiresAt);
  const monotonicTime = Math.max(currentTime, maxObservedTime);
  const mayRenew = subscription.isAutoRenewing || isAwaitingStore(subscription, verifiedTime);
  if (!mayRenew && monotonicTime >= expiryTime) {
    return isOffline ? 'lapsed' : 'unverified';
  }
  const graceEndTime = Math.max(expiryTime, verifiedTime) + RENEWAL_GRACE_PERIOD_MS;
  const isClockSetBackwards = currentTime < maxObservedTime - CLOCK_TOLERANCE_MS;
  return monotonicTime >= graceEndTime || isClockSetBackwards ? 'unverified' : 'active';
}

/** Formats the line under "Pastwise Plus". `status` is the result of `getSubscriptionStatus`. */
export function formatSubscriptionSummary(subscription, { status, verifiedTime }) {
  if (subscription === null) {
    return 'Every official key, no daily limits';
  }
  if (subscription.state === 'refunded') {
    return 'Refunded · subscribe again';
  }
  const expiryDate = formatDate(subscription.expiresAt);
  if (status === 'lapsed') {
    return `Ended ${expiryDate} · subscribe again`;
  }
  if (status === 'unverified') {
    return 'Connect to confirm your subscription';
  }
  if (isAwaitingStore(subscription, verifiedTime)) {
    return 'Waiting for the store to confirm renewal';
  }
  return `${subscription.isAutoRenewing ? 'Renews' : 'Ends'} ${expiryDate}`;
}
