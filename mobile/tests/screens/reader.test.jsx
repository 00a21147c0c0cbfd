import { fireEvent, screen, within } from 'expo-router/testing-library';

import { buildKeyEntitlement, buildSubscription } from '../../../dev/fakes/api/billing';
import { buildFileContent, buildResponse } from '../../../dev/fakes/fetch';
import { buildMaterial, buildSolution, buildUsage, buildUser } from '../../../dev/fakes/fixtures';
import { getDocumentKey } from '../../src/lib/documents';
import { getReaderHref, getSplitReaderHref } from '../../src/lib/routes';
import { rejectWithCode } from '../support/dependencies';
import {
  KEY,
  launchWithResponses,
  listRequestedFileKeys,
  MATERIAL,
  SOLUTION,
} from '../support/documents';
import { advanceTime, enterText, pressControl, renderApp } from '../support/renderApp';
import { grantEntitlements } from '../support/renderWithBilling';

const READER_HREF = getReaderHref(MATERIAL);
const LIMIT_TITLE = "You've used today's 15 free reads";

function getPane(position) {
  return within(screen.getByLabelText(`${position} pane`));
}

function scrollToPage(page, scope = screen) {
  fireEvent(scope.getByText(/^PDF page/), 'scrollToPage', page);
}

/** Renders the reader with the preview loaded and the PDF stalled at half of its size. */
async function renderPreview() {
  const getMaterial = async () => buildMaterial({ previewKey: 'a.webp', previewSizeBytes: 4 });
  const responses = [
    buildResponse({ content: 'RIFF', contentType: 'image/webp' }),
    buildResponse({ content: buildFileContent(1024), ending: 'stall' }),
  ];
  const dependencies = await launchWithResponses(responses, { api: { getMaterial } });
  await renderApp(READER_HREF, { dependencies });
}

describe('reader', () => {
  it('saves the page after a scroll', async () => {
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

  it("shows the preview with the PDF's progress", async () => {
    await renderPreview();

    expect(screen.getByLabelText('Preview of page 1')).toBeVisible();
    expect(screen.getByText('50% of 2 KB')).toBeVisible();
  });

  it('keeps the preview out of the image cache', async () => {
    await renderPreview();

    expect(screen.getByLabelText('Preview of page 1')).toHaveProp('cachePolicy', 'none');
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
    const api = { recordOpen: rejectWithCode('open_limit_reached', 429) };
    const dependencies = await renderApp(READER_HREF, { api, user: buildUser() });
    expect(await screen.findByText(LIMIT_TITLE)).toBeVisible();

    dependencies.api.recordOpen.mockResolvedValue(buildUsage({ remainingOpens: null }));
    await grantEntitlements(dependencies, [buildSubscription()]);

    expect(screen.getByText('PDF page 1')).toBeVisible();
  });

  it('replaces the limit prompt with the material at midnight', async () => {
    const { api } = await renderApp(READER_HREF, {
      api: { recordOpen: rejectWithCode('open_limit_reached', 429) },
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

describe('the page slider', () => {
  it('jumps to the page at which it is released', async () => {
    await renderApp(READER_HREF);

    fireEvent(screen.getByLabelText('Page'), 'slidingComplete', 3);

    expect(screen.getByText('PDF page 3')).toBeVisible();
  });

  it('shows a bookmark with its label', async () => {
    await renderApp(READER_HREF);

    await pressControl('Bookmark');
    await enterText('Label (optional)', ' Heaps ');
    await pressControl('Done');

    expect(screen.getAllByTestId('bookmark-marker')).toHaveLength(1);
    expect(screen.getByText('Heaps')).toBeVisible();
  });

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
      id === MATERIAL.id ? buildUsage() : rejectWithCode('open_limit_reached', 429)();

    await renderApp(getSplitReaderHref(MATERIAL, { kind: 'material', id: 'material-2' }), {
      api: { recordOpen },
    });

    expect(getPane('top').getByText('PDF page 1')).toBeVisible();
    expect(await getPane('bottom').findByText(LIMIT_TITLE)).toBeVisible();
  });

  it('replaces the unlock prompt with the key after a purchase', async () => {
    const dependencies = await renderApp(getSplitReaderHref(MATERIAL, KEY), { user: buildUser() });
    expect(getPane('bottom').getByText('Unlock the official key')).toBeVisible();

    await grantEntitlements(dependencies, [buildKeyEntitlement()]);

    expect(getPane('bottom').getByText('PDF page 1')).toBeVisible();
  });

  it("keeps the question's page through a purchase", async () => {
    const dependencies = await renderApp(getSplitReaderHref(MATERIAL, KEY), { user: buildUser() });
    scrollToPage(2, getPane('top'));

    await grantEntitlements(dependencies, [buildKeyEntitlement()]);

    expect(getPane('top').getByText('PDF page 2')).toBeVisible();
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
