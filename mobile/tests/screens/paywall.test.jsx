import { fireEvent, screen } from 'expo-router/testing-library';

import { buildKeyEntitlement } from '../../../dev/fakes/api/billing';
import { createFakeNetwork } from '../../../dev/fakes/network';
import { unavailableBilling } from '../../src/services/billing';
import { launchDependencies, rejectWithCode } from '../support/dependencies';
import { respondWithEntitlements } from '../support/entitlements';
import { advanceTime, pressControl, renderApp } from '../support/renderApp';
import {
  KEY_PAYWALL_URL,
  renderUnverifiedSubscriber,
  renderWithBilling,
} from '../support/renderWithBilling';
import { completeSignIn } from '../support/signIn';

const BUY_KEY_LABEL = 'Buy this key for ₦500';
const SUBSCRIBE_LABEL = 'Subscribe for ₦1,500 a month';

async function renderProcessingPurchase() {
  const verifyReceipt = respondWithEntitlements([], 'processing');
  const dependencies = await renderWithBilling(KEY_PAYWALL_URL, { api: { verifyReceipt } });
  await pressControl(BUY_KEY_LABEL);
  await screen.findByRole('heading', { name: 'Your payment is processing' });
  return dependencies;
}

describe('the paywall', () => {
  it.each([
    ['key', /Just this key/],
    ['subscription', /Pastwise Plus/],
  ])('preselects the option %s', async (option, name) => {
    await renderWithBilling(`/paywall?option=${option}&answerKeyId=key-1`);

    expect(await screen.findByRole('radio', { name })).toBeChecked();
  });

  it('shows the subscription terms and links that the stores require', async () => {
    await renderWithBilling(KEY_PAYWALL_URL);

    await pressControl(/Pastwise Plus/, 'radio');

    expect(screen.getByText(/Renews monthly until you cancel.*stay free without it/)).toBeVisible();
    for (const name of [SUBSCRIBE_LABEL, 'Restore purchases', 'Terms', 'Privacy']) {
      expect(screen.getByRole('button', { name })).toBeVisible();
    }
  });

  it("offers the subscription alone when the store lacks the key's product", async () => {
    await renderWithBilling(KEY_PAYWALL_URL, { billingState: { hasKeyProducts: false } });

    expect(await screen.findByRole('button', { name: SUBSCRIBE_LABEL })).toBeVisible();
    expect(screen.queryByText('Just this key')).toBeNull();
  });

  it('tells a guest that the store is unavailable, and offers no sign-in', async () => {
    await renderApp(KEY_PAYWALL_URL, { services: { billing: unavailableBilling } });

    expect(await screen.findByText(/Purchases aren't available in this version/)).toBeVisible();
    expect(screen.queryByRole('button', { name: /Buy|Subscribe|Restore|Sign in/ })).toBeNull();
  });

  it('opens one store payment for a double tap', async () => {
    const { services } = await renderWithBilling(KEY_PAYWALL_URL);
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
    await renderWithBilling(KEY_PAYWALL_URL, {
      api: { getAnswerKey: rejectWithCode('answer_key_not_found', 404) },
    });

    expect(await screen.findByRole('heading', { name: 'No longer on sale' })).toBeVisible();
  });

  it("continues a guest's purchase after sign-in", async () => {
    await renderApp(KEY_PAYWALL_URL);

    await pressControl(BUY_KEY_LABEL);
    await completeSignIn();

    expect(await screen.findByRole('heading', { name: 'This key is yours' })).toBeVisible();
  });

  it.each([
    ['cancelled', /You weren't charged/],
    ['error', /The store couldn't finish this purchase/],
  ])('keeps the offer and explains the outcome %s', async (outcome, name) => {
    await renderWithBilling(KEY_PAYWALL_URL, { billingState: { outcome } });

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

describe('the reading theme sheet', () => {
  it('leads from a locked theme to the paywall', async () => {
    const { stores } = await renderWithBilling('/reader/material/material-1');

    await pressControl('Reading theme');
    await pressControl('Dark, needs Pastwise Plus', 'radio');

    expect(screen).toHavePathnameWithParams('/paywall?option=subscription');
    expect(stores.prefs.getState().theme).toBe('light');
  });
});
