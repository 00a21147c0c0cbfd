import { expect, test } from '../support/fixtures';
import {
  changePurchase,
  createSubscriber,
  getKeyCard,
  grantProduct,
  setPurchaseOutcome,
  setStoreOption,
} from '../support/purchases';
import { captureRequestStates, captureScreen } from '../support/screenshots';

// Longer than the billing period and the grace period together.
const OFFLINE_DURATION_MS = 40 * 24 * 60 * 60_000;

async function captureWithText(phone, text, name) {
  await expect(phone.getText(text)).toBeVisible();
  await captureScreen(phone, name);
}

test('paywall offers', async ({ phone, server }) => {
  const { id, answerKey } = await server.findPastQuestion();
  await phone.page.goto(`/materials/${id}`);
  await captureWithText(phone, /^Unlock key for/, 'key-card-locked');

  await phone.pressControl(/^Unlock key for/);
  await captureWithText(phone, /^Buy this key/, 'paywall-key');

  await phone.pressControl(/^Pastwise Plus/, 'radio');
  await captureScreen(phone, 'paywall-subscription');

  await setStoreOption(phone, 'Store has key products', false);
  await phone.page.reload();
  await captureWithText(phone, /^Subscribe for/, 'paywall-no-key-product');

  await phone.setIsOffline(true);
  await captureScreen(phone, 'paywall-offline');

  await phone.setIsOffline(false);
  await phone.page.goto('/paywall');
  await captureWithText(phone, /^Subscribe for/, 'paywall-plus-only');

  const href = `/paywall?option=key&answerKeyId=${answerKey.id}`;
  await captureRequestStates(phone, 'paywall', href, /^\/answer-keys/);
  await setStoreOption(phone, 'Store available', false);
  await phone.page.reload();
  await captureWithText(phone, 'Not on sale yet', 'paywall-unavailable');
});

test('purchase outcomes', async ({ phone, server }) => {
  const { id } = await server.findPastQuestion();
  await phone.launchSignedIn();
  await phone.page.goto(`/materials/${id}`);
  await phone.pressControl(/^Unlock key for/);
  for (const [outcome, text, name] of [
    ['Cancelled', /^Purchase cancelled/, 'purchase-cancelled'],
    ['Error', /couldn't finish/, 'purchase-error'],
    ['Pending', 'Your payment is processing', 'purchase-processing'],
  ]) {
    await setPurchaseOutcome(phone, outcome);
    await phone.pressControl(/^Buy this key/);
    await captureWithText(phone, text, name);
  }

  await changePurchase(phone, 'Complete');
  await phone.pressControl('Check now');
  await captureWithText(phone, 'This key is yours', 'purchase-key-success');

  await phone.pressControl('Continue');
  await captureWithText(phone, 'Read the key', 'key-card-owned');
});

test('owned keys', async ({ phone, server }) => {
  const account = await server.createAccount();
  const materials = await server.listMaterials({ type: 'past_question' });
  for (const { id } of materials.filter(({ hasAnswerKey }) => hasAnswerKey).slice(0, 4)) {
    const { answerKey } = await server.sendRequest('GET', `/materials/${id}`);
    await grantProduct(server, account, answerKey.productId);
  }
  await phone.launchSignedIn(account);
  await phone.pressControl('Profile');
  await phone.pressControl(/^Restore purchases/);
  await phone
    .getControl(/Official key/)
    .last()
    .scrollIntoViewIfNeeded();
  await captureWithText(phone, /^We found no purchases/, 'profile-purchases-keys');

  await phone.pressControl('See all');
  await captureScreen(phone, 'profile-purchases-all-keys');
});

test('subscriber', async ({ phone, server }) => {
  const { id } = await server.findPastQuestion();
  await phone.launchSignedIn(await createSubscriber(server));
  await phone.pressControl('Profile');
  await phone.getControl(/^Restore purchases/).scrollIntoViewIfNeeded();
  await captureWithText(phone, /^Renews/, 'profile-purchases-subscriber');

  await phone.pressControl('Delete account');
  await captureScreen(phone, 'profile-purchases-deletion');

  await phone.page.goto('/paywall');
  await captureWithText(phone, 'You have Pastwise Plus', 'purchase-plus-success');

  await phone.page.goto(`/materials/${id}`);
  await getKeyCard(phone).getByRole('button', { name: 'Download' }).click();
  await expect(getKeyCard(phone).getByRole('button', { name: 'Remove download' })).toBeVisible();
  await captureScreen(phone, 'key-card-subscriber');

  await phone.setIsOffline(true);
  await phone.page.clock.setSystemTime(Date.now() + OFFLINE_DURATION_MS);
  await phone.page.goto('/paywall');
  await captureWithText(phone, 'Confirm your subscription', 'purchase-unverified');
});

test('locked reader features', async ({ phone, server }) => {
  const { id } = await server.findPastQuestion();
  await phone.page.goto(`/materials/${id}`);
  await phone.pressControl('Open side by side');
  await captureWithText(phone, /^Unlock key for/, 'key-unlock-prompt');

  await phone.pressControl('Reading theme');
  await captureWithText(phone, 'See Pastwise Plus', 'themes-locked');
});
