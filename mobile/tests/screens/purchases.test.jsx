import { act, fireEvent, screen, within } from 'expo-router/testing-library';
import { AppState, Linking } from 'react-native';

import { buildKeyEntitlement, buildSubscription } from '../../../dev/fakes/api/billing';
import { buildAnswerKey, buildMaterial, buildUser } from '../../../dev/fakes/fixtures';
import { createFakeNetwork } from '../../../dev/fakes/network';
import { unavailableBilling } from '../../src/services/billing';
import { launchDependencies, rejectWith } from '../support/dependencies';
import { respondWithEntitlements } from '../support/entitlements';
import { advanceTime, enterText, pressControl, renderApp } from '../support/renderApp';

const KEY_PAYWALL_URL = '/paywall?option=key&answerKeyId=key-1';
const MATERIAL_URL = '/materials/material-1';
const BUY_KEY_LABEL = 'Buy this key for ₦500';
const SUBSCRIBE_LABEL = 'Subscribe for ₦1,500 a month';

/** Renders `url` for a signed-in student. The key's `priceNaira` differs from the store's price. */
async function renderSignedIn(url, { entitlements = [], billingState = {}, api } = {}) {
  const dependencies = await launchDependencies({
    user: buildUser(),
    api: {
      listEntitlements: respondWithEntitlements(entitlements),
      getMaterial: async () => buildMaterial({ answerKey: buildAnswerKey({ priceNaira: 999 }) }),
      ...api,
    },
  });
  await dependencies.services.billing.controls.updateState(billingState);
  return renderApp(url, { dependencies });
}

async function renderProcessingPurchase() {
  const verifyReceipt = respondWithEntitlements([], 'processing');
  const dependencies = await renderSignedIn(KEY_PAYWALL_URL, { api: { verifyReceipt } });
  await pressControl(BUY_KEY_LABEL);
  await screen.findByRole('heading', { name: 'Your payment is processing' });
  return dependencies;
}

async function returnToForeground() {
  const listeners = AppState.addEventListener.mock.calls.filter(([type]) => type === 'change');
  for (const appState of ['background', 'active']) {
    act(() => listeners.forEach(([, listener]) => listener(appState)));
  }
  await advanceTime();
}

/** Returns to the foreground after the grace period, with the server unreachable. */
async function renderUnverifiedSubscriber(url) {
  const dependencies = await renderSignedIn(url, { entitlements: [buildSubscription()] });
  dependencies.api.listEntitlements.mockImplementation(rejectWith('network_error'));
  jest.setSystemTime(new Date('2027-02-20T18:00:00Z'));
  await returnToForeground();
  return dependencies;
}

describe('the paywall', () => {
  it.each([
    ['key', /Just this key/],
    ['subscription', /Pastwise Plus/],
  ])('preselects the option %s', async (option, name) => {
    await renderSignedIn(`/paywall?option=${option}&answerKeyId=key-1`);

    expect(await screen.findByRole('radio', { name })).toBeChecked();
  });

  it('shows the subscription terms and links that the stores require', async () => {
    await renderSignedIn(KEY_PAYWALL_URL);

    await pressControl(/Pastwise Plus/, 'radio');

    expect(screen.getByText(/Renews monthly until you cancel.*stay free without it/)).toBeVisible();
    for (const name of [SUBSCRIBE_LABEL, 'Restore purchases', 'Terms', 'Privacy']) {
      expect(screen.getByRole('button', { name })).toBeVisible();
    }
  });

  it("offers the subscription alone when the store lacks the key's product", async () => {
    await renderSignedIn(KEY_PAYWALL_URL, { billingState: { hasKeyProducts: false } });

    expect(await screen.findByRole('button', { name: SUBSCRIBE_LABEL })).toBeVisible();
    expect(screen.queryByText('Just this key')).toBeNull();
  });

  it('tells a guest that the store is unavailable, and offers no sign-in', async () => {
    await renderApp(KEY_PAYWALL_URL, { services: { billing: unavailableBilling } });

    expect(await screen.findByText(/Purchases aren't available in this version/)).toBeVisible();
    expect(screen.queryByRole('button', { name: /Buy|Subscribe|Restore|Sign in/ })).toBeNull();
  });

  it('opens one store payment for a double tap', async () => {
    const { services } = await renderSignedIn(KEY_PAYWALL_URL);
    const purchaseSpy = jest.spyOn(services.billing, 'purchase');
    const button = await screen.findByRole('button', { name: BUY_KEY_LABEL });

    fireEvent.press(button);
    fireEvent.press(button);
    await advanceTime();

    expect(purchaseSpy).toHaveBeenCalledTimes(1);
  });

  it('disables purchases offline', async () => {
    const network = createFakeNetwork({ isOnline: false });

    await renderApp(KEY_PAYWALL_URL, { services: { network } });

    expect(await screen.findByRole('heading', { name: "You're offline" })).toBeVisible();
    expect(screen.queryByRole('button', { name: /Buy|Subscribe/ })).toBeNull();
  });

  it('loads the prices again after a failure', async () => {
    const dependencies = await launchDependencies();
    jest
      .spyOn(dependencies.services.billing, 'getProducts')
      .mockResolvedValueOnce({ status: 'error' });
    await renderApp('/paywall', { dependencies });

    await pressControl('Try again');

    expect(await screen.findByRole('button', { name: SUBSCRIBE_LABEL })).toBeVisible();
  });

  it('does not sell a taken-down key', async () => {
    await renderSignedIn(KEY_PAYWALL_URL, {
      api: { getAnswerKey: rejectWith('answer_key_not_found', 404) },
    });

    expect(await screen.findByRole('heading', { name: 'No longer on sale' })).toBeVisible();
  });

  it("continues a guest's purchase after sign-in", async () => {
    await renderApp(KEY_PAYWALL_URL);

    await pressControl(BUY_KEY_LABEL);
    await enterText('Email address', 'amaka@example.com');
    await pressControl('Send code');
    await enterText('6-digit code', '123456');

    expect(await screen.findByRole('heading', { name: 'This key is yours' })).toBeVisible();
  });

  it.each([
    ['cancelled', /You weren't charged/],
    ['error', /The store couldn't finish this purchase/],
  ])('keeps the offer and explains the outcome %s', async (outcome, name) => {
    await renderSignedIn(KEY_PAYWALL_URL, { billingState: { outcome } });

    await pressControl(BUY_KEY_LABEL);

    expect(screen.getByRole('alert', { name })).toBeVisible();
    expect(screen.getByRole('button', { name: BUY_KEY_LABEL })).toBeEnabled();
  });

  it('changes from processing to success without a press', async () => {
    const { api } = await renderProcessingPurchase();
    api.verifyReceipt.mockImplementation(
      respondWithEntitlements([buildKeyEntitlement()], 'granted'),
    );

    await advanceTime(61_000);

    expect(screen.getByRole('heading', { name: 'This key is yours' })).toBeVisible();
  });

  it('reports a processing payment that the store later cancels', async () => {
    const { api } = await renderProcessingPurchase();
    api.verifyReceipt.mockImplementation(respondWithEntitlements([], 'not_granted'));

    await pressControl('Check now');

    expect(screen.getByRole('alert', { name: /didn't go through/ })).toBeVisible();
  });

  it('asks a subscriber past the grace period to connect instead of paying again', async () => {
    await renderUnverifiedSubscriber('/paywall');

    expect(screen.getByRole('heading', { name: 'Confirm your subscription' })).toBeVisible();
  });
});

describe('the answer key card', () => {
  it("opens the paywall from a button with the store's price", async () => {
    await renderSignedIn(MATERIAL_URL);

    await pressControl('Unlock key for ₦500');

    expect(screen).toHavePathnameWithParams(KEY_PAYWALL_URL);
  });

  it.each([
    ['a buyer', buildKeyEntitlement(), 0],
    ['a subscriber', buildSubscription(), 1],
  ])('has a download button only for a subscriber: %s', async (_, entitlement, expectedCount) => {
    await renderSignedIn(MATERIAL_URL, { entitlements: [entitlement] });
    await screen.findByRole('button', { name: 'Read the key' });

    const card = within(screen.getByLabelText('Official answer key'));

    expect(card.queryAllByRole('button', { name: 'Download' })).toHaveLength(expectedCount);
  });

  it('opens a taken-down key for its buyer', async () => {
    const api = { getMaterial: async () => buildMaterial({ answerKey: null }) };
    await renderSignedIn(MATERIAL_URL, { entitlements: [buildKeyEntitlement()], api });

    await pressControl('Read the key');

    expect(screen).toHavePathname('/reader/key/key-1');
  });

  it('locks on return to the foreground after a refund', async () => {
    const { api } = await renderSignedIn(MATERIAL_URL, { entitlements: [buildSubscription()] });
    await screen.findByRole('button', { name: 'Read the key' });
    api.listEntitlements.mockImplementation(
      respondWithEntitlements([buildSubscription({ state: 'refunded' })]),
    );

    await returnToForeground();

    expect(await screen.findByRole('button', { name: 'Unlock key for ₦500' })).toBeVisible();
  });
});

describe('the unlock prompt', () => {
  const readerUrl = '/reader/key/key-1';

  it('does not offer a taken-down key', async () => {
    await renderSignedIn(readerUrl, {
      api: { getAnswerKey: rejectWith('answer_key_not_found', 404) },
    });

    expect(await screen.findByRole('heading', { name: 'No longer on sale' })).toBeVisible();
  });

  it('shows the key once the server confirms a renewal after the grace period', async () => {
    const { api } = await renderUnverifiedSubscriber(readerUrl);
    const renewal = buildSubscription({ expiresAt: '2027-03-07T18:00:00Z' });
    api.listEntitlements.mockImplementation(respondWithEntitlements([renewal]));

    await pressControl('Check now');

    expect(await screen.findByText('PDF page 1')).toBeVisible();
  });

  it('asks a subscriber whose token expired to sign in', async () => {
    const { stores } = await renderUnverifiedSubscriber(readerUrl);

    act(() => stores.session.getState().updateSession({ token: null }));
    await advanceTime();

    expect(screen.getByText('Sign in again to use what you paid for.')).toBeVisible();
  });
});

describe('the reading theme sheet', () => {
  it('leads from a locked theme to the paywall', async () => {
    const { stores } = await renderSignedIn('/reader/material/material-1');

    await pressControl('Reading theme');
    await pressControl('Dark, needs Pastwise Plus', 'radio');

    expect(screen).toHavePathnameWithParams('/paywall?option=subscription');
    expect(stores.prefs.getState().theme).toBe('light');
  });
});

describe('Profile', () => {
  it('links to the store that sold the subscription', async () => {
    const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue();
    await renderSignedIn('/profile', { entitlements: [buildSubscription({ store: 'app_store' })] });

    await pressControl(/Manage subscription/);

    expect(openUrl).toHaveBeenCalledWith('https://apps.apple.com/account/subscriptions');
  });

  it('opens any of many owned keys', async () => {
    const entitlements = [2020, 2021, 2022, 2023].map((year) => {
      const material = buildMaterial({ sessionYear: `${year}/${year + 1}` });
      return buildKeyEntitlement({ answerKey: buildAnswerKey({ id: `key-${year}`, material }) });
    });
    await renderSignedIn('/profile', { entitlements });

    await pressControl('See all');
    await pressControl(/Official key · 2023\/2024/);

    expect(screen).toHavePathname('/reader/key/key-2023');
  });

  it('says when a restore finds nothing', async () => {
    await renderSignedIn('/profile');

    await pressControl(/Restore purchases/);

    expect(screen.getByText(/We found no purchases/)).toBeVisible();
  });

  it('warns before account deletion that the store keeps billing', async () => {
    await renderSignedIn('/profile/delete-account', { entitlements: [buildSubscription()] });

    expect(screen.getByRole('alert', { name: /Google Play keeps billing you/ })).toBeVisible();
  });
});
