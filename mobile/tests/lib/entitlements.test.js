import { buildKeyEntitlement, buildSubscription } from '../../../dev/fakes/api/billing';
import {
  findSubscription,
  formatSubscriptionSummary,
  getSubscriptionStatus,
} from '../../src/lib/entitlements';

const DAY_MS = 24 * 60 * 60_000;
const RENEWING = buildSubscription({ expiresAt: '2027-02-07T18:00:00Z' });
const CANCELLED = { ...RENEWING, isAutoRenewing: false };
const EXPIRED = { ...RENEWING, state: 'expired' };
const REFUNDED = { ...RENEWING, state: 'refunded' };

/** Each day is relative to `expiresAt`. */
function buildConditions({
  currentDay,
  verifiedDay = -10,
  maxObservedDay = verifiedDay,
  isOffline = true,
}) {
  const getTime = (day) => Date.parse(RENEWING.expiresAt) + day * DAY_MS;
  return {
    verifiedTime: getTime(verifiedDay),
    currentTime: getTime(currentDay),
    maxObservedTime: getTime(maxObservedDay),
    isOffline,
  };
}

describe('getSubscriptionStatus', () => {
  it.each([
    ['lapsed', 'with no subscription', null, { currentDay: -5 }],
    ['lapsed', 'in state expired', EXPIRED, { currentDay: -5, isOffline: false }],
    ['lapsed', 'in state refunded', REFUNDED, { currentDay: -5, isOffline: false }],
    ['active', 'before expiry', RENEWING, { currentDay: -5 }],
    ['active', 'until the grace period ends', RENEWING, { currentDay: 2.999 }],
    ['unverified', 'when the grace period ends', RENEWING, { currentDay: 3 }],
    ['unverified', 'a year after the grace period', RENEWING, { currentDay: 365 }],
  ])('returns %s %s', (expected, _, subscription, days) => {
    expect(getSubscriptionStatus(subscription, buildConditions(days))).toBe(expected);
  });

  it.each([
    ['active', 'until expiry', { currentDay: -0.001 }],
    ['lapsed', 'at expiry, offline', { currentDay: 0 }],
    ['unverified', 'at expiry, online', { currentDay: 0, isOffline: false }],
    ['active', 'when the server reported active past expiry', { verifiedDay: 9, currentDay: 10 }],
    ['unverified', '3 days after that report', { verifiedDay: 9, currentDay: 12 }],
  ])('with auto-renewal off returns %s %s', (expected, _, days) => {
    expect(getSubscriptionStatus(CANCELLED, buildConditions(days))).toBe(expected);
  });

  it.each([
    ['lapsed', 'after expiry', CANCELLED, { maxObservedDay: 1, currentDay: -5 }],
    ['unverified', 'after the grace period', RENEWING, { maxObservedDay: 4, currentDay: -5 }],
    ['unverified', 'before expiry was observed', CANCELLED, { currentDay: -365 }],
    ['active', 'by a minute', RENEWING, { maxObservedDay: -5, currentDay: -5 - 1 / 1440 }],
  ])('returns %s for a clock set backwards %s', (expected, _, subscription, days) => {
    expect(getSubscriptionStatus(subscription, buildConditions(days))).toBe(expected);
  });
});

describe('findSubscription', () => {
  const laterExpiry = { expiresAt: '2027-03-07T18:00:00Z' };

  it('prefers an active subscription to a refunded one that expires later', () => {
    expect(findSubscription([{ ...REFUNDED, ...laterExpiry }, RENEWING])).toBe(RENEWING);
  });

  it('prefers the later of two active subscriptions', () => {
    expect(findSubscription([RENEWING, { ...RENEWING, ...laterExpiry }])).toMatchObject(
      laterExpiry,
    );
  });

  it('ignores single keys', () => {
    expect(findSubscription([buildKeyEntitlement()])).toBeNull();
  });
});

describe('formatSubscriptionSummary', () => {
  it.each([
    ['Every official key, no daily limits', null, 'lapsed', '2027-01-08'],
    ['Renews 7 Feb 2027', RENEWING, 'active', '2027-01-08'],
    ['Ends 7 Feb 2027', CANCELLED, 'active', '2027-01-08'],
    ['Waiting for the store to confirm renewal', RENEWING, 'active', '2027-02-09'],
    ['Connect to confirm your subscription', RENEWING, 'unverified', '2027-01-08'],
    ['Ended 7 Feb 2027 · subscribe again', EXPIRED, 'lapsed', '2027-02-09'],
    ['Refunded · subscribe again', REFUNDED, 'lapsed', '2027-01-08'],
  ])('returns "%s"', (expected, subscription, status, verifiedDate) => {
    const verifiedTime = Date.parse(verifiedDate);

    expect(formatSubscriptionSummary(subscription, { status, verifiedTime })).toBe(expected);
  });
});
