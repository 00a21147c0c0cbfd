import { router } from 'expo-router';
import { act, fireEvent, screen } from 'expo-router/testing-library';

import { buildPage } from '../../../dev/fakes/fixtures';
import { advanceTime, pressControl, renderApp } from '../support/renderApp';

const READER_HREF = '/reader/material/material-1';

afterEach(() => jest.restoreAllMocks());

describe('navigation', () => {
  it('opens one screen for a double tap', async () => {
    await renderApp('/search');
    const row = await screen.findByRole('button', { name: /Data Structures/ });
    act(() => {
      fireEvent.press(row);
      fireEvent.press(row);
    });

    await pressControl('Back');

    expect(screen).toHavePathname('/search');
  });

  it('leads from an unknown link to Home', async () => {
    await renderApp('/no-such-screen');

    await pressControl('Go to Home');

    expect(screen).toHavePathname('/');
  });
});

describe('a sheet', () => {
  it('closes when another screen opens', async () => {
    await renderApp('/');
    await pressControl('Create');

    act(() => router.push('/sign-in'));
    await advanceTime();

    expect(screen.queryByText('Quick sticky', { includeHiddenElements: true })).toBeNull();
  });

  it("closes on Android's back button", async () => {
    await renderApp('/');
    await pressControl('Create');

    fireEvent(screen.getByText('Quick sticky'), 'requestClose');

    expect(screen.queryByText('Quick sticky')).toBeNull();
  });
});

describe('a deep link before the welcome screen is finished', () => {
  it('opens its page', async () => {
    await renderApp(`${READER_HREF}?page=3`, { hasSeenWelcome: false });

    expect(screen.getByText('PDF page 3')).toBeVisible();
  });

  it('leads back to the welcome screen', async () => {
    await renderApp(READER_HREF, { hasSeenWelcome: false });

    await pressControl('Back');

    expect(screen).toHavePathname('/welcome');
  });
});

describe('a screen that throws', () => {
  beforeEach(() => {
    jest.spyOn(console, 'error').mockImplementation(() => {});
  });

  it('keeps the tab bar', async () => {
    const listTrendingMaterials = async () => buildPage([{ id: 'malformed' }]);

    await renderApp('/', { api: { listTrendingMaterials } });

    expect(screen.getByRole('heading', { name: 'Something went wrong' })).toBeVisible();
    expect(screen.getByRole('tab', { name: 'Library' })).toBeVisible();
  });

  it('returns to Home with "Go back"', async () => {
    const PdfView = () => {
      throw new Error('test failure in PdfView');
    };
    await renderApp(READER_HREF, { services: { PdfView } });

    await pressControl('Go back');

    expect(screen).toHavePathname('/');
  });
});
