import { SUBSCRIPTION_PRODUCT_ID } from '../../../mobile/src/lib/billing';
import { buildAnswerKey, buildPage } from '../fixtures';

export function buildSubscription(fields) {
  return {
    id: 'entitlement-1',
    kind: 'subscription',
    state: 'active',
    store: 'google_play',
    productId: SUBSCRIPTION_PRODUCT_ID,
    expiresAt: '2027-02-07T18:00:00Z',
    isAutoRenewing: true,
    answerKeyId: null,
    answerKey: null,
    material: null,
    ...fields,
  };
}

export function buildKeyEntitlement(fields) {
  const answerKey = fields?.answerKey ?? buildAnswerKey();
  return {
    id: `entitlement-${answerKey.id}`,
    kind: 'single',
    state: 'active',
    store: 'google_play',
    productId: answerKey.productId,
    expiresAt: null,
    isAutoRenewing: false,
    answerKeyId: answerKey.id,
    answerKey,
    material: answerKey.material,
    ...fields,
  };
}

export function buildEntitlementPage(items, fields) {
  return buildPage(items, { serverTime: new Date().toISOString(), ...fields });
}

export const fakeBillingEndpoints = {
  listEntitlements: async () => buildEntitlementPage([]),
  verifyReceipt: async ({ productId }) => {
    const isSubscription = productId === SUBSCRIPTION_PRODUCT_ID;
    const entitlement = isSubscription ? buildSubscription() : buildKeyEntitlement();
    return buildEntitlementPage([entitlement], { result: 'granted' });
  },
};
