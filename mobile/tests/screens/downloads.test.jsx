import { screen } from 'expo-router/testing-library';

import { buildFileContent, buildResponse } from '../../../dev/fakes/fetch';
import { createFakeFiles } from '../../../dev/fakes/files';
import { buildCourse, buildMaterial, buildUsage } from '../../../dev/fakes/fixtures';
import { downloadDocument, downloadDocuments } from '../../src/operations/downloads';
import { saveDocument } from '../../src/operations/savedDocuments';
import { rejectWithCode } from '../support/dependencies';
import { launchWithResponses, listDocumentPaths, MATERIAL, SOLUTION } from '../support/documents';
import { pressControl, renderApp } from '../support/renderApp';

const LIMIT_TITLE = "You've used today's 5 free downloads";

function launchWithStalledTransfer() {
  return launchWithResponses([buildResponse({ content: buildFileContent(512), ending: 'stall' })]);
}

describe("a material's download tile", () => {
  async function startStalledDownload() {
    await renderApp('/materials/material-1', { dependencies: await launchWithStalledTransfer() });
    await pressControl('Download');
  }

  it('shows the progress', async () => {
    await startStalledDownload();

    expect(screen.getByText('25% of 2 KB')).toBeVisible();
  });

  it('returns to its initial state when cancelled', async () => {
    await startStalledDownload();

    await pressControl('Cancel download');

    expect(screen.queryByText(/% of/)).toBeNull();
    expect(screen.getByRole('button', { name: 'Download' })).toBeVisible();
  });

  it('explains a lack of space', async () => {
    await renderApp('/materials/material-1', {
      services: { files: createFakeFiles({ freeBytes: 100 }) },
    });

    await pressControl('Download');

    expect(screen.getByText(/isn't enough space on your phone/)).toBeVisible();
  });

  it('offers the subscription at the daily limit', async () => {
    await renderApp('/materials/material-1', {
      api: { recordDownload: rejectWithCode('download_limit_reached', 429) },
    });

    await pressControl('Download');
    await pressControl('Get Pastwise Plus');

    expect(screen).toHavePathnameWithParams('/paywall?option=subscription');
  });
});

describe("a course's download button", () => {
  const materials = [
    ...['material-1', 'material-2', 'material-3'].map((id) => buildMaterial({ id })),
    buildMaterial({ id: 'note-1', type: 'note' }),
  ];
  const api = { getCourse: async () => buildCourse({ materials, solutions: [] }) };

  async function downloadUntilLimit() {
    const dependencies = await renderApp('/courses/course-1', {
      api: { ...api, recordDownload: rejectWithCode('download_limit_reached', 429) },
    });
    dependencies.api.recordDownload.mockResolvedValueOnce(buildUsage());
    await pressControl(/^Download 3/);
  }

  it('states the count and size of the remaining past questions', async () => {
    const dependencies = await launchWithResponses([], { api });
    await downloadDocument(dependencies, MATERIAL);

    await renderApp('/courses/course-1', { dependencies });

    expect(screen.getByRole('button', { name: 'Download 2 past questions · 4 KB' })).toBeVisible();
  });

  it('downloads every past question', async () => {
    await renderApp('/courses/course-1', { api });

    await pressControl(/^Download 3/);

    expect(screen.getAllByText('Downloaded')).toHaveLength(3);
  });

  it('shows the limit prompt at the daily limit', async () => {
    await downloadUntilLimit();

    expect(screen.getByText(LIMIT_TITLE)).toBeOnTheScreen();
  });

  it('keeps the downloads that finished before the daily limit', async () => {
    await downloadUntilLimit();

    await pressControl('Not now');

    expect(screen.getByRole('button', { name: /^Download 2/ })).toBeVisible();
  });
});

describe('Library > Downloads', () => {
  async function renderDownloads(documents) {
    const dependencies = await launchWithResponses();
    await downloadDocuments(dependencies, documents);
    return renderApp('/library?tab=downloads', { dependencies });
  }

  it('shows the space used and free', async () => {
    await renderDownloads([MATERIAL, SOLUTION]);

    expect(await screen.findByText('2 downloads · 4 KB used · 1 GB free')).toBeVisible();
  });

  it('removes a download after a confirmation', async () => {
    const dependencies = await renderDownloads([MATERIAL]);

    await pressControl('Remove download');
    await pressControl('Remove');

    expect(screen.getByText('No downloads yet')).toBeVisible();
    expect(listDocumentPaths(dependencies)).toEqual([]);
  });

  it('lists a download in progress', async () => {
    const dependencies = await launchWithStalledTransfer();
    downloadDocument(dependencies, MATERIAL);

    await renderApp('/library?tab=downloads', { dependencies });

    expect(screen.getByText(/25% of 2 KB/)).toBeVisible();
  });
});

describe('Library > Bookmarks', () => {
  async function renderBookmarks(pages) {
    const dependencies = await launchWithResponses();
    saveDocument(dependencies, MATERIAL);
    pages.forEach((page) => dependencies.stores.bookmarks.getState().saveBookmark(MATERIAL, page));
    await renderApp('/library?tab=bookmarks', { dependencies });
  }

  it('groups bookmarks under their material in page order', async () => {
    await renderBookmarks([3, 1]);

    const texts = screen.getAllByText(/^(CSC 201|Page)/).map(({ props }) => props.children);
    expect(texts).toEqual(['CSC 201 · Data Structures', 'Page 1', 'Page 3']);
  });

  it('opens the reader at a bookmark', async () => {
    await renderBookmarks([3]);

    await pressControl('Page 3');

    expect(screen.getByText('PDF page 3')).toBeVisible();
  });

  it('removes a material with its last bookmark', async () => {
    await renderBookmarks([3]);

    await pressControl('Edit bookmark on page 3');
    await pressControl('Remove bookmark');

    expect(screen.getByText('No bookmarks yet')).toBeVisible();
  });
});
