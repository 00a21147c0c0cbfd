import { screen } from 'expo-router/testing-library';

import { buildUser } from '../../../dev/fakes/fixtures';
import { rejectWith } from '../support/dependencies';
import { enterText, pressControl, renderApp, selectOption } from '../support/renderApp';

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
    await renderApp('/profile', { user, api: { getProfile: rejectWith('network_error') } });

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

describe('account deletion', () => {
  it('is disabled until the student confirms', async () => {
    await renderApp('/profile/delete-account', { user });

    expect(screen.getByRole('button', { name: 'Delete my account' })).toBeDisabled();
  });

  it('returns to Welcome', async () => {
    await renderApp('/profile/delete-account', { user });

    await pressControl(/I understand/, 'checkbox');
    await pressControl('Delete my account');

    expect(await screen.findByRole('button', { name: 'Start browsing' })).toBeVisible();
  });
});
