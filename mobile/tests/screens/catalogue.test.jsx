import { act, screen } from 'expo-router/testing-library';

import { buildUsage } from '../../../dev/fakes/fixtures';
import { launchDependencies, rejectWithCode, stallCall } from '../support/dependencies';
import { pressControl, relaunchApp, renderApp, selectOption } from '../support/renderApp';
import { DOWNLOAD, renderWithDownload } from '../support/renderWithDownload';

describe('Welcome', () => {
  it('shows both names of the university', async () => {
    await renderApp('/', { hasSeenWelcome: false });

    expect(await screen.findByText('Zuma Valley University')).toBeVisible();
    expect(screen.getByText('Formerly Federal University, Zuma')).toBeVisible();
  });

  it('filters Home by the chosen faculty and level', async () => {
    const { api } = await renderApp('/', { hasSeenWelcome: false });

    await pressControl('Start browsing');
    await selectOption('Faculty', 'Science');
    await selectOption('Level', '200 level');
    await pressControl('Continue');

    expect(api.listTrendingMaterials).toHaveBeenCalledWith(
      expect.objectContaining({ faculty: 'faculty-1', level: 200 }),
    );
  });

  it('reaches Home while the server does not answer', async () => {
    const api = { getUniversity: stallCall, listFaculties: stallCall, getUsage: stallCall };
    await renderApp('/', { hasSeenWelcome: false, api });

    await pressControl('Start browsing');
    await pressControl('Skip for now');

    expect(screen.getByRole('heading', { name: 'Good evening' })).toBeVisible();
  });
});

describe('Home', () => {
  it('shows the remaining quota', async () => {
    await renderApp('/');

    expect(screen.getByText('11 of 15 free reads left')).toBeVisible();
  });

  it('tells a subscriber that there are no limits', async () => {
    const usage = buildUsage({ remainingOpens: null, remainingDownloads: null });

    await renderApp('/', { api: { getUsage: async () => usage } });

    expect(screen.getByText('No daily limits')).toBeVisible();
  });

  it('lists a recent read with its last page', async () => {
    const dependencies = await launchDependencies();
    dependencies.stores.documents.getState().saveDocument(DOWNLOAD);
    dependencies.stores.progress.getState().saveProgress(DOWNLOAD, 3);

    await renderApp('/', { dependencies });

    expect(screen.getByText('Past question · page 3 of 4')).toBeVisible();
  });

  it("shows the university's saved name after an offline launch", async () => {
    const onlineLaunch = await renderApp('/');

    await relaunchApp(onlineLaunch, '/', { getUniversity: rejectWithCode('network_error') });

    expect(screen.getByText('Zuma Valley University')).toBeVisible();
  });
});

describe('the material screen', () => {
  it('credits the uploader', async () => {
    await renderApp('/materials/material-1');

    expect(screen.getByText('Shared by Tunde Bakare')).toBeVisible();
  });

  it.each([
    ['is unreachable', rejectWithCode('network_error')],
    ['has removed it', rejectWithCode('material_not_found', 404)],
  ])('shows a downloaded material when the server %s', async (_name, getMaterial) => {
    await renderWithDownload('/materials/material-9', { api: { getMaterial } });

    expect(screen.getByRole('heading', { name: 'Trees and heaps' })).toBeVisible();
  });

  it('shows progress while it retries a failed refresh', async () => {
    const { api, queryClient } = await renderApp('/materials/material-1');
    api.getMaterial.mockImplementation(rejectWithCode('database_unavailable', 503));
    await act(() => queryClient.invalidateQueries());
    api.getMaterial.mockImplementation(stallCall);

    await pressControl('Try again');

    expect(screen.getByLabelText('Trying again')).toBeOnTheScreen();
  });

  it('says that an unknown material is not available', async () => {
    await renderApp('/materials/unknown', {
      api: { getMaterial: rejectWithCode('material_not_found', 404) },
    });

    expect(screen.getByRole('heading', { name: 'No longer available' })).toBeVisible();
  });
});

describe('the course page', () => {
  it('offers to ask for each missing recent session', async () => {
    await renderApp('/courses/course-1');

    const labels = screen
      .getAllByRole('button', { name: /^Ask for/ })
      .map(({ props }) => props.accessibilityLabel);

    expect(labels).toEqual(
      ['2025/2026', '2024/2025', '2022/2023', '2021/2022'].map(
        (sessionYear) => `Ask for ${sessionYear}`,
      ),
    );
  });

  it('opens from Home offline once it is pinned', async () => {
    const onlineLaunch = await renderApp('/courses/course-1');
    await pressControl('Pin to Home');
    await relaunchApp(onlineLaunch, '/', { getCourse: rejectWithCode('network_error') });

    await pressControl(/CSC 201/);

    expect(screen.getByText('Past questions by session')).toBeVisible();
  });
});
