import { expect, test } from '../support/fixtures';
import { captureRequestStates, captureScreen, LONG_NAME } from '../support/screenshots';

test('sign-in', async ({ phone, server }) => {
  const email = `oluwadamilola.adesina${phone.page.viewportSize().width}@example.com`;
  await phone.page.goto('/sign-in');
  await phone.enterText('Email address', email);
  await captureScreen(phone, 'sign-in-email');

  await phone.pressControl('Send code');
  await expect(phone.getText('Check your email')).toBeVisible();
  await captureScreen(phone, 'sign-in-code');

  const code = await server.getSignInCode(email);
  await phone.enterText('6-digit code', code === '123456' ? '654321' : '123456');
  await expect(phone.page.getByRole('alert')).toBeVisible();
  await captureScreen(phone, 'sign-in-code-error');

  await phone.enterText('6-digit code', code);
  await phone.pressControl('Finish');
  await captureScreen(phone, 'sign-in-name-errors');
});

test('profile of a guest', async ({ phone }) => {
  await phone.launchAsGuest();
  await phone.pressControl('Profile');
  await captureScreen(phone, 'profile-guest');

  await phone.pressControl('Erase data on this phone');
  await captureScreen(phone, 'profile-erase');
});

test('profile', async ({ phone, server }) => {
  await phone.launchSignedIn(await server.createAccount({ displayName: LONG_NAME }));
  await phone.pressControl('Profile');
  await captureScreen(phone, 'profile');

  await phone.pressControl('Edit profile');
  await captureScreen(phone, 'profile-edit');

  await phone.pressControl('Back');
  await phone.pressControl('Sign out');
  await captureScreen(phone, 'profile-sign-out');

  await phone.pressControl('Cancel');
  await phone.pressControl('Delete account');
  await captureScreen(phone, 'profile-delete-account');
});

test('privacy notice', async ({ phone }) => {
  await phone.page.goto('/legal/privacy');
  await expect(phone.getText(/^Updated/)).toBeVisible();
  await captureScreen(phone, 'legal');
  await captureRequestStates(phone, 'legal', '/legal/privacy', /^\/legal/);
});
