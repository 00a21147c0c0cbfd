import { act, fireEvent, screen, within } from 'expo-router/testing-library';

import {
  buildEntitlementPage,
  buildKeyEntitlement,
  buildSubscription,
} from '../../../dev/fakes/api/billing';
import { buildErrorResponse, buildFileContent, buildResponse } from '../../../dev/fakes/fetch';
import {
  buildAnswerKey,
  buildMaterial,
  buildSolution,
  buildUsage,
  buildUser,
} from '../../../dev/fakes/fixtures';
import { getDocumentKey } from '../../src/lib/documents';
import { getReaderHref, getSplitReaderHref } from '../../src/lib/routes';
import { downloadDocument, getDownload } from '../../src/operations/downloads';
import { syncEntitlements } from '../../src/operations/entitlements';
import { rejectWith } from '../support/dependencies';
import {
  KEY,
  launchWithResponses,
  listDocumentPaths,
  listRequestedFileKeys,
  MATERIAL,
  SOLUTION,
} from '../support/documents';
import { advanceTime, enterText, pressControl, renderApp } from '../support/renderApp';

const READER_HREF = getReaderHref(MATERIAL);
const LIMIT_TITLE = "You've used today's 15 free reads";

function getPane(position) {
  return within(screen.getByLabelText(`${position} pane`));
}

function scrollToPage(page, scope = screen) {
  fireEvent(scope.getByText(/^PDF page/), 'scrollToPage', page);
}

async function grantEntitlements(dependencies, entitlements) {
  dependencies.api.listEntitlements.mockImplementation(async () =>
    buildEntitlementPage(entitlements),
  );
  await act(() => syncEntitlements(dependencies));
  await advanceTime();
}

async function launchWithEntitlement(entitlement) {
  const dependencies = await launchWithResponses([], { user: buildUser() });
  await grantEntitlements(dependencies, [entitlement]);
  return dependencies;
}

describe('reader', () => {
  it('saves the page on every change', async () => {
    const { stores } = await renderApp(READER_HREF);

    scrollToPage(3);

    expect(stores.progress.getState().progressByKey[getDocumentKey(MATERIAL)].lastPage).toBe(3);
  });

  it.each([
    ['2', 2],
    ['99', 4],
    ['-1', 1],
    ['abc', 1],
  ])('opens the page parameter %s at page %d', async (parameter, expectedPage) => {
    await renderApp(getReaderHref(MATERIAL, parameter));

    expect(screen.getByText(`PDF page ${expectedPage}`)).toBeVisible();
    expect(screen.getByText(`${expectedPage} of 4`)).toBeVisible();
  });

  it('jumps to the page at which the slider is released', async () => {
    await renderApp(READER_HREF);

    fireEvent(screen.getByLabelText('Page'), 'slidingComplete', 3);

    expect(screen.getByText('PDF page 3')).toBeVisible();
  });

  it('hides the bars on a tap', async () => {
    await renderApp(READER_HREF);

    fireEvent.press(screen.getByText('PDF page 1'));

    expect(screen.queryAllByRole('button')).toEqual([]);
  });

  it('keeps the display awake', async () => {
    const useKeepAwake = jest.fn();

    await renderApp(READER_HREF, { services: { useKeepAwake } });

    expect(useKeepAwake).toHaveBeenCalled();
  });

  it('shows a bookmark and its label on the slider', async () => {
    await renderApp(READER_HREF);

    await pressControl('Bookmark');
    await enterText('Label (optional)', ' Heaps ');
    await pressControl('Done');

    expect(screen.getAllByTestId('bookmark-marker')).toHaveLength(1);
    expect(screen.getByText('Heaps')).toBeVisible();
  });

  it("shows the preview with the PDF's progress", async () => {
    const getMaterial = async () => buildMaterial({ previewKey: 'a.webp', previewSizeBytes: 4 });
    const responses = [
      buildResponse({ content: 'RIFF', contentType: 'image/webp' }),
      buildResponse({ content: buildFileContent(1024), ending: 'stall' }),
    ];

    await renderApp(READER_HREF, {
      dependencies: await launchWithResponses(responses, { api: { getMaterial } }),
    });

    expect(screen.getByLabelText('Preview of page 1')).toHaveProp('cachePolicy', 'none');
    expect(screen.getByText('50% of 2 KB')).toBeVisible();
  });

  it('fetches a new copy of a PDF that failed to display', async () => {
    const dependencies = await renderApp(READER_HREF, {
      dependencies: await launchWithResponses(),
    });
    fireEvent(screen.getByText('PDF page 1'), 'error', new Error('invalid xref'));

    await pressControl('Try again');

    expect(listRequestedFileKeys(dependencies)).toEqual([MATERIAL.fileKey, MATERIAL.fileKey]);
  });

  it('replaces the limit prompt with the material after subscribing', async () => {
    const api = { recordOpen: rejectWith('open_limit_reached', 429) };
    const dependencies = await renderApp(READER_HREF, { api, user: buildUser() });
    expect(await screen.findByText(LIMIT_TITLE)).toBeVisible();

    dependencies.api.recordOpen.mockResolvedValue(buildUsage({ remainingOpens: null }));
    await grantEntitlements(dependencies, [buildSubscription()]);

    expect(screen.getByText('PDF page 1')).toBeVisible();
  });

  it('replaces the limit prompt with the material at midnight', async () => {
    const { api } = await renderApp(READER_HREF, {
      api: { recordOpen: rejectWith('open_limit_reached', 429) },
    });
    expect(await screen.findByText(LIMIT_TITLE)).toBeVisible();
    const nextDayUsage = buildUsage({ resetsAt: '2027-01-09T23:00:00Z' });
    api.getUsage.mockResolvedValue(nextDayUsage);
    api.recordOpen.mockResolvedValue(nextDayUsage);

    await advanceTime(Date.parse(buildUsage().resetsAt) - Date.now());

    expect(await screen.findByText('PDF page 1')).toBeVisible();
  });

  it('offers to report a solution', async () => {
    await renderApp(getReaderHref(SOLUTION), { user: buildUser() });

    await pressControl('More');
    await pressControl('Report');

    expect(screen.getByText('The answers are wrong')).toBeOnTheScreen();
  });

  it.each(['/reader/video/1', '/split-reader?top=material'])(
    'shows not found for %s',
    async (href) => {
      await renderApp(href);

      expect(screen.getByRole('button', { name: 'Go to Home' })).toBeVisible();
    },
  );
});

describe('a key in the reader', () => {
  it('has no download button for its buyer', async () => {
    await renderApp(getReaderHref(KEY), {
      dependencies: await launchWithEntitlement(buildKeyEntitlement()),
    });

    expect(screen.getByText('PDF page 1')).toBeVisible();
    expect(screen.queryByRole('button', { name: 'Download' })).toBeNull();
  });

  it('blocks screen capture and keeps its file only while it is open', async () => {
    const dependencies = await launchWithEntitlement(buildKeyEntitlement());
    await renderApp(getReaderHref(KEY), { dependencies });
    expect(dependencies.services.screenCapture.getIsBlocked()).toBe(true);

    await pressControl('Back');

    expect(dependencies.services.screenCapture.getIsBlocked()).toBe(false);
    expect(listDocumentPaths(dependencies)).toEqual([]);
  });

  it('tells its buyer to connect when offline', async () => {
    const dependencies = await launchWithEntitlement(buildKeyEntitlement());
    dependencies.api.getAnswerKey.mockImplementation(rejectWith('network_error'));

    await renderApp(getReaderHref(KEY), { dependencies });

    expect(screen.getByText('You own this key. Connect to read it')).toBeVisible();
  });

  it('shows the unlock prompt after a 403', async () => {
    const dependencies = await launchWithEntitlement(buildKeyEntitlement());
    dependencies.services.fetch.mockImplementation(async () => {
      dependencies.api.listEntitlements.mockImplementation(async () => buildEntitlementPage([]));
      return buildErrorResponse('answer_key_locked', 403);
    });

    await renderApp(getReaderHref(KEY), { dependencies });

    expect(await screen.findByText('Unlock the official key')).toBeVisible();
  });

  it('does not open its download while the subscription is unverified', async () => {
    const dependencies = await launchWithEntitlement(buildSubscription());
    await downloadDocument(dependencies, KEY);
    dependencies.services.network.setIsOnline(false);
    dependencies.api.listEntitlements.mockImplementation(rejectWith('network_error'));
    await renderApp(getReaderHref(KEY), { dependencies });

    jest.setSystemTime(new Date('2027-03-01T00:00:00Z'));
    await act(() => syncEntitlements(dependencies));

    expect(screen.getByText('Confirm your access')).toBeVisible();
    expect(screen.queryByText(/^PDF page/)).toBeNull();
  });

  it('updates a download whose file was replaced, at the same page', async () => {
    const dependencies = await launchWithEntitlement(buildSubscription());
    await downloadDocument(dependencies, KEY);
    dependencies.api.getAnswerKey.mockResolvedValue(buildAnswerKey({ fileKey: 'corrected.pdf' }));
    dependencies.queryClient.clear();
    await renderApp(getReaderHref(KEY, 2), { dependencies });

    await pressControl('Update');

    expect(getDownload(dependencies, KEY).fileKey).toBe('corrected.pdf');
    expect(await screen.findByText('PDF page 2')).toBeVisible();
  });
});

describe('split reader', () => {
  it("keeps each pane's page through a swap, with the same material twice", async () => {
    await renderApp(getSplitReaderHref(MATERIAL, MATERIAL));
    scrollToPage(3, getPane('top'));

    await pressControl('Swap panes');

    expect(getPane('top').getByText('PDF page 1')).toBeVisible();
    expect(getPane('bottom').getByText('PDF page 3')).toBeVisible();
  });

  it('keeps one pane readable while the other is over the limit', async () => {
    const recordOpen = (id) =>
      id === MATERIAL.id ? buildUsage() : rejectWith('open_limit_reached', 429)();

    await renderApp(getSplitReaderHref(MATERIAL, { kind: 'material', id: 'material-2' }), {
      api: { recordOpen },
    });

    expect(getPane('top').getByText('PDF page 1')).toBeVisible();
    expect(await getPane('bottom').findByText(LIMIT_TITLE)).toBeVisible();
  });

  it("turns a locked pane into the key after a purchase, and keeps the question's page", async () => {
    const dependencies = await renderApp(getSplitReaderHref(MATERIAL, KEY), { user: buildUser() });
    scrollToPage(2, getPane('top'));
    expect(getPane('bottom').getByText('Unlock the official key')).toBeVisible();

    await grantEntitlements(dependencies, [buildKeyEntitlement()]);

    expect(getPane('top').getByText('PDF page 2')).toBeVisible();
    expect(getPane('bottom').getByText('PDF page 1')).toBeVisible();
  });

  it("fills an empty pane with one of the paper's solutions", async () => {
    const getMaterial = async () => buildMaterial({ solutions: [buildSolution()] });
    await renderApp(getSplitReaderHref(MATERIAL), { api: { getMaterial } });

    await pressControl('Choose a material');
    await pressControl(/Student solution/);

    expect(await getPane('bottom').findByText('Halima Yusuf')).toBeVisible();
    expect(getPane('bottom').getByText('PDF page 1')).toBeVisible();
  });

  it("does not carry a pane's page over to its replacement", async () => {
    await renderApp(getSplitReaderHref(MATERIAL, SOLUTION));
    scrollToPage(3, getPane('bottom'));

    await pressControl('Replace the bottom pane');
    await pressControl(/Past question/);

    expect(getPane('bottom').getByText('Question')).toBeVisible();
    expect(getPane('bottom').getByText('1 of 4')).toBeVisible();
  });
});
