import { readFile } from 'node:fs/promises';

import { API_URL } from '../support/addresses';
import { expect, test } from '../support/fixtures';

test('sign-up ends on Home', async ({ phone }) => {
  await phone.page.goto('/');
  await phone.pressControl('Sign in');

  await phone.submitSignIn(`${crypto.randomUUID()}@example.com`);
  await phone.enterText('Display name', 'Ngozi Eze');
  await phone.pressControl(/^I accept the terms/, 'checkbox');
  await phone.pressControl('Finish');

  await expect(phone.getControl(/^Good \w+, Ngozi$/, 'heading')).toBeVisible();
});

test('sign-in returns to the action that it interrupted', async ({ phone, server }) => {
  const { user } = await server.createAccount();
  await phone.launchAsGuest();
  await phone.pressControl('Create');
  await phone.pressControl(/^Ask for a material/);

  await phone.submitSignIn(user.email);

  await expect(phone.page).toHaveURL('/requests/new');
});

test("a deleted account's token leads to sign-in", async ({ phone, server }) => {
  const account = await phone.launchSignedIn();
  // Closes the app, so that the next launch receives the 401.
  await phone.page.goto(`${API_URL}/health`);
  await server.sendRequest('DELETE', '/me', { account });

  await phone.page.goto('/');

  await expect(phone.getText('You were signed out')).toBeVisible();
});

test("the data export contains the student's email", async ({ phone }) => {
  const { user } = await phone.launchSignedIn();
  await phone.pressControl('Profile');
  const downloadEvent = phone.page.waitForEvent('download');

  await phone.pressControl(/^Export my data/);

  expect(await readFile(await (await downloadEvent).path(), 'utf8')).toContain(user.email);
});
