import { act, screen, within } from 'expo-router/testing-library';

import { buildKeyEntitlement, buildSubscription } from '../../../dev/fakes/api/billing';
import { buildErrorResponse } from '../../../dev/fakes/fetch';
import { buildAnswerKey, buildMaterial, buildUser } from '../../../dev/fakes/fixtures';
import { getReaderHref } from '../../src/lib/routes';
import { downloadDocument, getDownload } from '../../src/operations/downloads';
import { syncEntitlements } from '../../src/operations/entitlements';
import { rejectWithCode } from '../support/dependencies';
import { KEY, launchWithResponses, listDocumentPaths } from '../support/documents';
import { respondWithEntitlements } from '../support/entitlements';
import { advanceTime, pressControl, renderApp } from '../support/renderApp';
import {
  grantEntitlements,
  KEY_PAYWALL_URL,
  renderUnverifiedSubscriber,
  renderWithBilling,
  returnToForeground,
} from '../support/renderWithBilling';

const MATERIAL_URL = '/materials/material-1';
const READER_URL = getReaderHref(KEY);

async function launchWithEntitlement(entitlement) {
  const dependencies = await launchWithResponses([], { user: buildUser() });
  await grantEntitlements(dependencies, [entitlement]);
  return dependencies;
}

async function renderBoughtKey() {
  const dependencies = await launchWithEntitlement(buildKeyEntitlement());
  return renderApp(READER_URL, { dependencies });
}

describe('the answer key card', () => {
  it("opens the paywall from a button with the store's price", async () => {
    await renderWithBilling(MATERIAL_URL);

    await pressControl('Unlock key for ₦500');

    expect(screen).toHavePathnameWithParams(KEY_PAYWALL_URL);
  });

  it.each([
    ['a buyer', buildKeyEntitlement(), 0],
    ['a subscriber', buildSubscription(), 1],
  ])('has a download button only for a subscriber: %s', async (_, entitlement, expectedCount) => {
    await renderWithBilling(MATERIAL_URL, { entitlements: [entitlement] });
    await screen.findByRole('button', { name: 'Read the key' });

    const card = within(screen.getByLabelText('Official answer key'));

    expect(card.queryAllByRole('button', { name: 'Download' })).toHaveLength(expectedCount);
  });

  it('opens a taken-down key for its buyer', async () => {
    const api = { getMaterial: async () => buildMaterial({ answerKey: null }) };
    await renderWithBilling(MATERIAL_URL, { entitlements: [buildKeyEntitlement()], api });

    await pressControl('Read the key');

    expect(screen).toHavePathname('/reader/key/key-1');
  });

  it('locks on return to the foreground after a refund', async () => {
    const { api } = await renderWithBilling(MATERIAL_URL, { entitlements: [buildSubscription()] });
    await screen.findByRole('button', { name: 'Read the key' });
    api.listEntitlements.mockImplementation(
      respondWithEntitlements([buildSubscription({ state: 'refunded' })]),
    );

    await returnToForeground();

    expect(await screen.findByRole('button', { name: 'Unlock key for ₦500' })).toBeVisible();
  });
});

describe('the unlock prompt', () => {
  it('does not offer a taken-down key', async () => {
    await renderWithBilling(READER_URL, {
      api: { getAnswerKey: rejectWithCode('answer_key_not_found', 404) },
    });

    expect(await screen.findByRole('heading', { name: 'No longer on sale' })).toBeVisible();
  });

  it('shows the key once the server confirms a renewal after the grace period', async () => {
    const { api } = await renderUnverifiedSubscriber(READER_URL);
    const renewal = buildSubscription({ expiresAt: '2027-03-07T18:00:00Z' });
    api.listEntitlements.mockImplementation(respondWithEntitlements([renewal]));

    await pressControl('Check now');

    expect(await screen.findByText('PDF page 1')).toBeVisible();
  });

  it('asks a subscriber whose token expired to sign in', async () => {
    const { stores } = await renderUnverifiedSubscriber(READER_URL);

    act(() => stores.session.getState().updateSession({ token: null }));
    await advanceTime();

    expect(screen.getByText('Sign in again to use what you paid for.')).toBeVisible();
  });
});

describe('a key in the reader', () => {
  it('has no download button for its buyer', async () => {
    await renderBoughtKey();

    expect(screen.getByText('PDF page 1')).toBeVisible();
    expect(screen.queryByRole('button', { name: 'Download' })).toBeNull();
  });

  it('blocks screen capture only while it is open', async () => {
    const { screenCapture } = (await renderBoughtKey()).services;
    expect(screenCapture.getIsBlocked()).toBe(true);

    await pressControl('Back');

    expect(screenCapture.getIsBlocked()).toBe(false);
  });

  it('keeps its file only while it is open', async () => {
    const dependencies = await renderBoughtKey();
    expect(listDocumentPaths(dependencies)).toHaveLength(1);

    await pressControl('Back');

    expect(listDocumentPaths(dependencies)).toEqual([]);
  });

  it('tells its buyer to connect when offline', async () => {
    const dependencies = await launchWithEntitlement(buildKeyEntitlement());
    dependencies.api.getAnswerKey.mockImplementation(rejectWithCode('network_error'));

    await renderApp(READER_URL, { dependencies });

    expect(screen.getByText('You own this key. Connect to read it')).toBeVisible();
  });

  it('shows the unlock prompt after a 403', async () => {
    const dependencies = await launchWithEntitlement(buildKeyEntitlement());
    dependencies.services.fetch.mockImplementation(async () => {
      dependencies.api.listEntitlements.mockImplementation(respondWithEntitlements([]));
      return buildErrorResponse('answer_key_locked', 403);
    });

    await renderApp(READER_URL, { dependencies });

    expect(await screen.findByText('Unlock the official key')).toBeVisible();
  });

  it('does not open its download while the subscription is unverified', async () => {
    const dependencies = await launchWithEntitlement(buildSubscription());
    await downloadDocument(dependencies, KEY);
    dependencies.services.network.setIsOnline(false);
    dependencies.api.listEntitlements.mockImplementation(rejectWithCode('network_error'));
    await renderApp(READER_URL, { dependencies });

    jest.setSystemTime(new Date('2027-03-01T00:00:00Z'));
    await act(() => syncEntitlements(dependencies));

    expect(screen.getByText('Confirm your access')).toBeVisible();
    expect(screen.queryByText(/^PDF page/)).toBeNull();
  });

  it('updates a download whose file was replaced, at the same page', async () => {
    const dependencies = await launchWithEntitlement(buildSubscription());
    await downloadDocument(dependencies, KEY);
    dependencies.api.getAnswerKey.mockResolvedValue(buildAnswerKey({ fileKey: 'corrected.pdf' }));
    dependencies.queryClient.clear();
    await renderApp(getReaderHref(KEY, 2), { dependencies });

    await pressControl('Update');

    expect(getDownload(dependencies, KEY).fileKey).toBe('corrected.pdf');
    expect(await screen.findByText('PDF page 2')).toBeVisible();
  });
});
