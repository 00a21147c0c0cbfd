import { router } from 'expo-router';
import { act, fireEvent, screen } from 'expo-router/testing-library';

import { advanceTime, pressControl, renderApp } from '../support/renderApp';

const READER_HREF = '/reader/material/material-1';

afterEach(() => jest.restoreAllMocks());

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
  it('offers a way back to Home', async () => {
    jest.spyOn(console, 'error').mockImplementation(() => {});
    const PdfView = () => {
      throw new Error('test failure in PdfView');
    };
    await renderApp(READER_HREF, { services: { PdfView } });

    await pressControl('Go back');

    expect(screen).toHavePathname('/');
  });
});

describe("the reader's page slider", () => {
  it('changes the page when a screen reader adjusts it', async () => {
    await renderApp(READER_HREF);

    fireEvent(screen.getByLabelText('Page'), 'valueChange', 2);

    expect(screen.getByText('PDF page 2')).toBeVisible();
  });

  it('keeps the page during a drag', async () => {
    await renderApp(READER_HREF);

    fireEvent(screen.getByLabelText('Page'), 'slidingStart', 1);
    fireEvent(screen.getByLabelText('Page'), 'valueChange', 2);

    expect(screen.getByText('PDF page 1')).toBeVisible();
  });
});
