import { buildHref } from './routes';

export const SUBSCRIPTION_PRODUCT_ID = 'pastwise_plus_monthly';

export const STORE_NAMES = { google_play: 'Google Play', app_store: 'the App Store' };

const FINAL_REJECTION_CODES = [
  'invalid_receipt',
  'invalid_request',
  'purchase_not_granted',
  'purchase_owned_by_another_account',
  'test_purchase_not_allowed',
  'unknown_product',
];

/** True when posting the same receipt again cannot succeed. An unknown error is not final. */
export function isFinalRejection(error) {
  return FINAL_REJECTION_CODES.includes(error.code);
}

export function isBillingUnavailable(error) {
  return error?.code === 'billing_unavailable';
}

export function getManageSubscriptionUrl(store, androidPackageName) {
  if (store === 'app_store') {
    return 'https://apps.apple.com/account/subscriptions';
  }
  return buildHref('https://play.google.com/store/account/subscriptions', {
    sku: SUBSCRIPTION_PRODUCT_ID,
    package: androidPackageName,
  });
}
