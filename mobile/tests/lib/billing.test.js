import { getManageSubscriptionUrl } from '../../src/lib/billing';

describe('getManageSubscriptionUrl', () => {
  it.each([
    ['app_store', 'https://apps.apple.com/account/subscriptions'],
    [
      'google_play',
      'https://play.google.com/store/account/subscriptions?sku=pastwise_plus_monthly&package=com.example',
    ],
  ])('returns the page of %s', (store, expected) => {
    expect(getManageSubscriptionUrl(store, 'com.example')).toBe(expected);
  });
});
