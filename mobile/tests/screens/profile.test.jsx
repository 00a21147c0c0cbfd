import { screen } from 'expo-router/testing-library';
import { Linking } from 'react-native';

import { buildKeyEntitlement, buildSubscription } from '../../../dev/fakes/api/billing';
import { buildAnswerKey, buildMaterial, buildUser } from '../../../dev/fakes/fixtures';
import { rejectWithCode } from '../support/dependencies';
import { enterText, pressControl, renderApp, selectOption } from '../support/renderApp';
import { renderWithBilling } from '../support/renderWithBilling';

const user = buildUser();

describe('Profile', () => {
  it('states the partnership and the independence', async () => {
    await renderApp('/profile');

    expect(
      screen.getByText(/Centre for Entrepreneurship and Mentorship.*independent/),
    ).toBeVisible();
  });

  it('shows an edited name', async () => {
    await renderApp('/profile', { user });

    await pressControl('Edit profile');
    await enterText('Display name', 'Amaka Eze');
    await pressControl('Save');

    expect(screen.getByText('Amaka Eze')).toBeVisible();
  });

  it("saves a guest's level on the device only", async () => {
    const { api } = await renderApp('/profile');

    await pressControl(/Faculty and level/);
    await selectOption('Level', '300 level');
    await pressControl('Save');

    expect(screen.getByText('300 level')).toBeVisible();
    expect(api.updateProfile).not.toHaveBeenCalled();
  });

  it('stays signed in when the server is unreachable', async () => {
    await renderApp('/profile', { user, api: { getProfile: rejectWithCode('network_error') } });

    expect(screen.getByText('amaka@example.com')).toBeVisible();
  });

  it('says that the library stays before signing out', async () => {
    await renderApp('/profile', { user });

    await pressControl('Sign out');

    expect(screen.getByText(/Your library stays on this phone/)).toBeOnTheScreen();
  });

  it('shares the data export as a JSON file', async () => {
    const { services } = await renderApp('/profile', {
      user,
      services: { shareJsonFile: jest.fn() },
    });

    await pressControl(/Export my data/);

    expect(services.shareJsonFile).toHaveBeenCalledWith(
      expect.stringMatching(/pastwise-data\.json$/),
    );
  });

  it("shows the server's privacy notice", async () => {
    await renderApp('/profile');

    await pressControl('Privacy notice');

    expect(screen.getByText('Pastwise Learning Ltd runs Pastwise.')).toBeVisible();
  });

  it('returns a guest to Welcome after erasing the device', async () => {
    await renderApp('/profile');

    await pressControl('Erase data on this phone');
    await pressControl('Erase everything');

    expect(await screen.findByRole('button', { name: 'Start browsing' })).toBeVisible();
  });
});

describe('the purchases section', () => {
  it('links to the store that sold the subscription', async () => {
    const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue();
    await renderWithBilling('/profile', {
      entitlements: [buildSubscription({ store: 'app_store' })],
    });

    await pressControl(/Manage subscription/);

    expect(openUrl).toHaveBeenCalledWith('https://apps.apple.com/account/subscriptions');
  });

  it('opens any of many owned keys', async () => {
    const entitlements = [2020, 2021, 2022, 2023].map((year) => {
      const material = buildMaterial({ sessionYear: `${year}/${year + 1}` });
      return buildKeyEntitlement({ answerKey: buildAnswerKey({ id: `key-${year}`, material }) });
    });
    await renderWithBilling('/profile', { entitlements });

    await pressControl('See all');
    await pressControl(/Official key · 2023\/2024/);

    expect(screen).toHavePathname('/reader/key/key-2023');
  });

  it('says when a restore finds nothing', async () => {
    await renderWithBilling('/profile');

    await pressControl(/Restore purchases/);

    expect(screen.getByText(/We found no purchases/)).toBeVisible();
  });
});

describe('account deletion', () => {
  it('is disabled until the student confirms', async () => {
    await renderApp('/profile/delete-account', { user });

    expect(screen.getByRole('button', { name: 'Delete my account' })).toBeDisabled();
  });

  it('warns that the store keeps billing', async () => {
    await renderWithBilling('/profile/delete-account', { entitlements: [buildSubscription()] });

    expect(screen.getByRole('alert', { name: /Google Play keeps billing you/ })).toBeVisible();
  });

  it('returns to Welcome', async () => {
    await renderApp('/profile/delete-account', { user });

    await pressControl(/I understand/, 'checkbox');
    await pressControl('Delete my account');

    expect(await screen.findByRole('button', { name: 'Start browsing' })).toBeVisible();
  });
});
