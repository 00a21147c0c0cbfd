import { replaceEqualDeep } from '@tanstack/react-query';

import { createPersistedStore } from './createPersistedStore';
import { findSubscription, getSubscriptionStatus, listKeyEntitlements } from '../lib/entitlements';

function evaluateSubscription({ items, verifiedTime, clockOffsetMs, maxObservedTime }, isOffline) {
  const subscription = findSubscription(items);
  const currentTime = Date.now() + clockOffsetMs;
  const conditions = { verifiedTime, currentTime, maxObservedTime, isOffline };
  return {
    subscriptionStatus: getSubscriptionStatus(subscription, conditions),
    ...(subscription && { maxObservedTime: Math.max(currentTime, maxObservedTime) }),
  };
}

/** The server's last list of the session user's entitlements, and the lapse rules' inputs. */
export function createEntitlementsStore(files) {
  return createPersistedStore({
    files,
    name: 'entitlements',
    initialState: {
      items: [],
      subscriptionStatus: 'lapsed',
      verifiedTime: null,
      maxObservedTime: null,
      clockOffsetMs: 0,
    },
    createActions: (set) => ({
      saveEntitlements: (items, serverTime) =>
        set((state) => {
          const verifiedState = {
            items: replaceEqualDeep(state.items, items),
            verifiedTime: serverTime,
            maxObservedTime: serverTime,
            clockOffsetMs: serverTime - Date.now(),
          };
          return { ...verifiedState, ...evaluateSubscription(verifiedState, false) };
        }),
      updateSubscriptionStatus: ({ isOffline }) =>
        set((state) => evaluateSubscription(state, isOffline)),
    }),
  });
}

export function selectIsSubscriber({ subscriptionStatus }) {
  return subscriptionStatus === 'active';
}

/** True when the user owns `productId`, or has the subscription, which includes every product. */
export function selectHasProduct(state, productId) {
  return (
    selectIsSubscriber(state) ||
    listKeyEntitlements(state.items).some((entitlement) => entitlement.productId === productId)
  );
}

/** @returns {'granted' | 'unverified' | 'locked'} */
export function selectKeyAccess({ items, subscriptionStatus }, keyId) {
  if (listKeyEntitlements(items).some(({ answerKeyId }) => answerKeyId === keyId)) {
    return 'granted';
  }
  return { active: 'granted', unverified: 'unverified', lapsed: 'locked' }[subscriptionStatus];
}
