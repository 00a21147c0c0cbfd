import { expect, test } from '../support/fixtures';
import {
  changePurchase,
  completeSubscription,
  createKeyBuyer,
  getKeyCard,
  setPurchaseOutcome,
} from '../support/purchases';
import { getPane, getPdfPage, getPdfScroller, scrollToPage, spendQuota } from '../support/reader';
import { waitForSave } from '../support/storage';

async function openPastQuestion(phone) {
  const { id } = await phone.server.findPastQuestion();
  await phone.page.goto(`/materials/${id}`);
}

async function startKeyPurchase(phone) {
  await phone.pressControl(/^Unlock key for/);
  await phone.pressControl(/^Buy this key for/);
}

test(
  'a locked pane shows the unlock prompt, and becomes the key with the question on its page',
  { tag: '@acceptance-4' },
  async ({ phone }) => {
    const [questionPane, keyPane] = [getPane(phone, 'top'), getPane(phone, 'bottom')];
    await phone.launchSignedIn();
    await openPastQuestion(phone);

    await phone.pressControl('Open side by side');

    await expect(keyPane.getByText('Unlock the official key')).toBeVisible();
    await expect(getPdfScroller(keyPane)).toBeHidden();

    await scrollToPage(questionPane, 3);
    await startKeyPurchase(phone);
    await phone.pressControl('Continue');

    await expect(getPdfPage(keyPane, 1)).toBeVisible();
    await expect(getPdfPage(questionPane, 3)).toBeInViewport();
  },
);

test(
  'a bought key scrolls beside its question and has no download button',
  { tag: '@acceptance-5' },
  async ({ phone, server }) => {
    const [questionPane, keyPane] = [getPane(phone, 'top'), getPane(phone, 'bottom')];
    const { answerKey } = await server.findPastQuestion();
    await phone.launchSignedIn(await createKeyBuyer(server, answerKey));
    await openPastQuestion(phone);

    await phone.pressControl('Open side by side');
    await scrollToPage(keyPane, 2);
    await expect(getPdfPage(questionPane, 1)).toBeInViewport();
    await scrollToPage(questionPane, 4);

    await expect(questionPane.getByText(/^4 of/)).toBeVisible();
    await expect(keyPane.getByText(/^2 of/)).toBeVisible();
    await expect(keyPane.getByRole('button', { name: /download/i })).toHaveCount(0);
  },
);

test(
  'the launch after expiry resets the theme and deletes downloaded keys',
  { tag: '@acceptance-6' },
  async ({ phone }) => {
    await phone.launchSignedIn();
    await openPastQuestion(phone);
    await phone.pressControl(/^Unlock key for/);
    await phone.pressControl(/^Pastwise Plus/, 'radio');
    await completeSubscription(phone);
    await getKeyCard(phone).getByRole('button', { name: 'Download' }).click();
    await expect(getKeyCard(phone).getByRole('button', { name: 'Remove download' })).toBeVisible();
    await phone.pressControl('Read');
    await phone.pressControl('Reading theme');
    await phone.getControl('Dark', 'radio').check();
    await waitForSave(phone, 'prefs', '"theme":"dark"');
    await waitForSave(phone, 'documents', '"key:');
    await waitForSave(phone, 'downloads', '"key:');
    await phone.page.goto('/library');
    await expect(phone.getControl(/Official key/).first()).toBeVisible();

    await changePurchase(phone, 'Expire');
    await phone.page.reload();

    await expect(phone.getText('No downloads yet')).toBeVisible();
    await openPastQuestion(phone);
    await phone.pressControl('Read');
    await phone.pressControl('Reading theme');
    await expect(phone.getControl('Light', 'radio')).toBeChecked();
  },
);

test('a pending purchase stays processing across a relaunch, then unlocks', async ({ phone }) => {
  await phone.launchSignedIn();
  await openPastQuestion(phone);
  await setPurchaseOutcome(phone, 'Pending');

  await startKeyPurchase(phone);
  await expect(phone.getText('Your payment is processing')).toBeVisible();
  await openPastQuestion(phone);
  await expect(phone.getControl('Payment processing')).toBeVisible();
  await changePurchase(phone, 'Complete');
  await phone.page.reload();
  await phone.pressControl('Read the key');

  await expect(getPdfPage(phone.page, 1)).toBeVisible();
});

test('a new account restores the key that a deleted account bought', async ({ phone, server }) => {
  await phone.launchSignedIn();
  await openPastQuestion(phone);
  await startKeyPurchase(phone);
  await phone.pressControl('Continue');
  await phone.page.goto('/profile/delete-account');
  await phone.confirmAccountDeletion();

  await phone.page.goto('/profile');
  await phone.pressControl(/^Restore purchases/);
  await phone.submitSignIn((await server.createAccount()).user.email);

  await expect(phone.getText(/^Restored 1\spurchase/)).toBeVisible();
  await phone.pressControl(/Official key/);
  await expect(getPdfPage(phone.page, 1)).toBeVisible();
});

test('subscribing from the download limit prompt removes the limits', async ({ phone, server }) => {
  await spendQuota(server, await phone.launchSignedIn(), 'download', 5);
  await openPastQuestion(phone);
  await phone.pressControl('Download');

  await phone.pressControl('Get Pastwise Plus');
  await completeSubscription(phone);
  await phone.getControl('Download').first().click();

  await expect(phone.getControl('Downloaded')).toBeVisible();
  await phone.pressControl('Back');
  await expect(phone.getText('No daily limits')).toBeVisible();
});
