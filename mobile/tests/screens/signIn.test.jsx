import { act, screen } from 'expo-router/testing-library';

import { buildUser } from '../../../dev/fakes/fixtures';
import { expireSession } from '../../src/operations/session';
import { rejectWithCode } from '../support/dependencies';
import { advanceTime, enterText, pressControl, renderApp } from '../support/renderApp';
import { completeSignIn, requestCode } from '../support/signIn';

const NEW_USER_API = {
  verifySignInCode: async () => ({ token: 'token-1', user: buildNewUser() }),
  getProfile: async () => buildNewUser(),
};

function buildNewUser() {
  return buildUser({ displayName: null, hasAcceptedTerms: false });
}

describe('sign-in', () => {
  it('goes to Home after sign-in from Welcome', async () => {
    await renderApp('/', { hasSeenWelcome: false });

    await pressControl('Sign in');
    await completeSignIn();

    expect(await screen.findByRole('heading', { name: 'Good evening, Amaka' })).toBeVisible();
  });

  it('continues the action that it interrupted', async () => {
    await renderApp('/materials/material-1');

    await pressControl(/No student solutions yet/);
    await completeSignIn();

    expect(screen).toHavePathname('/solutions/new');
  });

  it('discards the interrupted action when it is closed', async () => {
    await renderApp('/materials/material-1');

    await pressControl(/No student solutions yet/);
    await pressControl('Close');

    expect(screen).toHavePathname('/materials/material-1');
  });

  it('verifies a pasted code that contains a space', async () => {
    const { api } = await renderApp('/sign-in');

    await completeSignIn(' 123 456');

    expect(api.verifySignInCode).toHaveBeenCalledWith('amaka@example.com', '123456');
  });

  it('shows an inline error for a wrong code', async () => {
    await renderApp('/sign-in', { api: { verifySignInCode: rejectWithCode('invalid_code', 422) } });

    await completeSignIn();

    expect(await screen.findByRole('alert', { name: /That code isn't right/ })).toBeVisible();
  });

  it('shows a retry message when the server is unreachable', async () => {
    await renderApp('/sign-in', { api: { requestSignInCode: rejectWithCode('network_error') } });

    await requestCode();

    expect(await screen.findByRole('alert', { name: /then try again/ })).toBeVisible();
  });

  it('counts down until a code can be resent', async () => {
    await renderApp('/sign-in');
    await requestCode();

    await advanceTime(10_000);

    expect(screen.getByText('Resend in 50 s')).toBeVisible();
  });

  it('resends the code after the countdown', async () => {
    const { api } = await renderApp('/sign-in');
    await requestCode();
    await advanceTime(60_000);

    await pressControl('Resend code');

    expect(api.requestSignInCode).toHaveBeenCalledTimes(2);
  });

  it('opens after a 401', async () => {
    const dependencies = await renderApp('/', { user: buildUser() });

    await act(() => expireSession(dependencies));

    expect(await screen.findByRole('alert', { name: /You were signed out/ })).toBeVisible();
  });
});

describe('a new user', () => {
  it('starts with an empty display name', async () => {
    await renderApp('/sign-in', { api: NEW_USER_API });

    await completeSignIn();

    expect(await screen.findByLabelText('Display name')).toHaveDisplayValue('');
  });

  it('cannot finish without accepting the terms', async () => {
    const { api } = await renderApp('/sign-in', { api: NEW_USER_API });
    await completeSignIn();

    await enterText('Display name', 'Amaka Obi');
    await pressControl('Finish');

    expect(screen.getByRole('alert', { name: 'Tick the box to continue.' })).toBeVisible();
    expect(api.updateProfile).not.toHaveBeenCalled();
  });

  it('sends the display name and the acceptance', async () => {
    const { api } = await renderApp('/sign-in', { api: NEW_USER_API });
    await completeSignIn();

    await enterText('Display name', 'Amaka Obi');
    await pressControl(/I accept the terms/, 'checkbox');
    await pressControl('Finish');

    expect(api.updateProfile).toHaveBeenCalledWith(
      expect.objectContaining({ displayName: 'Amaka Obi', hasAcceptedTerms: true }),
    );
  });
});
