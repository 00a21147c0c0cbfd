import { useShallow } from 'zustand/react/shallow';

import { useAppStore, useCurrentUser, useIsModerator } from '../context';
import { findSubscription, listKeyEntitlements } from '../lib/entitlements';
import { selectHasProduct, selectIsSubscriber, selectKeyAccess } from '../stores/entitlements';
import { selectQueuedReceipts } from '../stores/receipts';

export function useIsSubscriber() {
  return useAppStore('entitlements', selectIsSubscriber);
}

export function useSubscriptionStatus() {
  return useAppStore('entitlements', (state) => state.subscriptionStatus);
}

/** Returns the current or last subscription entitlement, or null. */
export function useSubscription() {
  return useAppStore('entitlements', (state) => findSubscription(state.items));
}

export function useKeyEntitlements() {
  return useAppStore(
    'entitlements',
    useShallow((state) => listKeyEntitlements(state.items)),
  );
}

export function useHasProduct(productId) {
  return useAppStore('entitlements', (state) => selectHasProduct(state, productId));
}

/**
 * Returns `granted` for a buyer, subscriber or moderator, `unverified` for a subscriber whose keys
 * are locked until the server answers, and otherwise `locked`.
 */
export function useKeyAccess(keyId) {
  const isModerator = useIsModerator();
  const access = useAppStore('entitlements', (state) => selectKeyAccess(state, keyId));
  return isModerator ? 'granted' : access;
}

/** Returns the key of `material`, or null. A bought key comes first, even after its takedown. */
export function useMaterialAnswerKey(material) {
  const entitlement = useKeyEntitlements().find(
    ({ answerKey }) => answerKey.materialId === material.id,
  );
  return entitlement?.answerKey ?? material.answerKey ?? null;
}

export function useReadingTheme() {
  const themeName = useAppStore('prefs', (state) => state.theme);
  return useIsSubscriber() ? themeName : 'light';
}

/** Lists the products whose receipts the server has not yet granted or rejected. */
export function useProcessingProductIds() {
  const userId = useCurrentUser()?.id;
  return useAppStore(
    'receipts',
    useShallow((state) =>
      selectQueuedReceipts(state, userId).map(({ receipt }) => receipt.productId),
    ),
  );
}
