import { getReaderHref, getSplitReaderHref } from '../../mobile/src/lib/routes';
import { expect, test } from '../support/fixtures';
import { abortRequest, stallRequest } from '../support/Phone';
import { createSubscriber } from '../support/purchases';
import {
  downloadMaterial,
  getPane,
  getPdfPage,
  getPdfScroller,
  scrollToPage,
  spendQuota,
} from '../support/reader';
import { captureRequestStates, captureScreen } from '../support/screenshots';

async function findPaper(server) {
  const paper = { ...(await server.findPastQuestion()), kind: 'material' };
  return { paper, splitHref: getSplitReaderHref(paper, { kind: 'key', id: paper.answerKey.id }) };
}

test('reader', async ({ phone, server }) => {
  const { paper } = await findPaper(server);
  await phone.launchAsGuest();
  await captureRequestStates(phone, 'reader', getReaderHref(paper), /^\/usage\/open/);

  await phone.page.goto(getReaderHref(paper));
  await expect(getPdfPage(phone.page, 1)).toBeVisible();
  await captureScreen(phone, 'reader');

  await scrollToPage(phone.page, 2);
  await phone.pressControl('Bookmark');
  await phone.enterText('Label (optional)', 'Question 4b, the one about balancing AVL trees');
  await captureScreen(phone, 'reader-bookmark-sheet');
  await phone.pressControl('Done');
  await captureScreen(phone, 'reader-bookmarked');

  await phone.pressControl('More');
  await captureScreen(phone, 'reader-menu');
  await phone.pressControl('Close');
  await getPdfScroller(phone.page).click();
  await expect(phone.getControl('Back')).toBeHidden();
  await captureScreen(phone, 'reader-full-screen');

  await phone.page.goto('/library?tab=bookmarks');
  await expect(phone.getText('Page 2')).toBeVisible();
  await captureScreen(phone, 'bookmarks');
});

test('first-page preview', async ({ phone, server }) => {
  const { paper } = await findPaper(server);
  await phone.page.goto(getReaderHref(paper));
  const previewUrl = await getPdfPage(phone.page, 1).evaluate((canvas) =>
    canvas.toDataURL('image/webp'),
  );
  const body = Buffer.from(previewUrl.split(',')[1], 'base64');
  const scanFields = {
    fileKey: 'scan.pdf',
    sizeBytes: 1_300_000,
    previewKey: 'scan.webp',
    previewSizeBytes: body.length,
  };
  await phone.interceptRequests(/^\/materials/, (route) =>
    route.fulfill({ json: { ...paper, ...scanFields } }),
  );
  await phone.interceptRequests(/scan\.webp/, (route) =>
    route.fulfill({ body, contentType: 'image/webp' }),
  );
  await phone.interceptRequests(/scan\.pdf/, stallRequest);

  await phone.page.reload();
  await expect(phone.getText('Loading all pages')).toBeVisible();
  await captureScreen(phone, 'reader-preview');
});

test('split reader of a guest', async ({ phone, server }) => {
  const { paper, splitHref } = await findPaper(server);
  await phone.page.goto(splitHref);
  await expect(getPdfPage(phone.page, 1)).toBeVisible();
  await captureScreen(phone, 'split-locked');

  await phone.page.goto(getSplitReaderHref(paper));
  await expect(getPdfPage(phone.page, 1)).toBeVisible();
  await captureScreen(phone, 'split-empty');
  await phone.pressControl('Choose a material');
  await captureScreen(phone, 'split-picker');
  await phone
    .getControl(/Student solution/)
    .first()
    .click();
  await expect(getPdfPage(getPane(phone, 'bottom'), 1)).toBeVisible();
  await phone.pressControl('Swap panes');
  await captureScreen(phone, 'split-solution');
});

test('readers of a subscriber', async ({ phone, server }) => {
  const { paper, splitHref } = await findPaper(server);
  await phone.launchSignedIn(await createSubscriber(server));
  await expect(phone.getText('No daily limits')).toBeVisible();
  for (const themeName of ['sepia', 'dark', 'light']) {
    await phone.page.goto(getReaderHref(paper));
    await expect(getPdfPage(phone.page, 1)).toBeVisible();
    await phone.pressControl('Reading theme');
    await phone.pressControl(new RegExp(themeName, 'i'), 'radio');
    await phone.pressControl('Close');
    await captureScreen(phone, `reader-theme-${themeName}`);
    await phone.pressControl('Side by side');
    await expect(getPdfPage(getPane(phone, 'bottom'), 1)).toBeVisible();
    await captureScreen(phone, `split-theme-${themeName}`);
  }

  await phone.setIsOffline(true);
  await phone.page.goto(splitHref);
  await expect(phone.getText('You own this key')).toBeVisible();
  await captureScreen(phone, 'split-offline');
});

test('daily limits', async ({ phone, server }) => {
  const { paper, splitHref } = await findPaper(server);
  const account = await phone.launchSignedIn();
  await spendQuota(server, account, 'open', 15);
  await spendQuota(server, account, 'download', 5);
  for (const [name, href] of [
    ['split-limit', splitHref],
    ['reader-limit', getReaderHref(paper)],
  ]) {
    await phone.page.goto(href);
    await expect(phone.getText('15 free reads')).toBeVisible();
    await captureScreen(phone, name);
  }
  await phone.pressControl('Download');
  await expect(phone.getText('5 free downloads')).toBeVisible();
  await captureScreen(phone, 'downloads-limit');
});

test('downloads', async ({ phone, server }) => {
  const { paper } = await findPaper(server);
  await phone.launchAsGuest();
  await downloadMaterial(phone, await server.findMaterial({ type: 'note' }));
  await phone.page.goto(`/materials/${paper.id}`);
  await phone.interceptRequests(/^\/usage\/download/, abortRequest);
  await phone.pressControl('Download');
  await captureScreen(phone, 'downloads-material-failed');
  await phone.restoreRequests();
  await phone.interceptRequests(/\.pdf$/, stallRequest);
  await phone.pressControl('Download');
  await captureScreen(phone, 'downloads-material-running');
  await phone.pressControl('Cancel download');

  await phone.pressControl(/^Everything for/);
  await expect(phone.getControl(/^Download \d/)).toBeVisible();
  await captureScreen(phone, 'downloads-course');
  await phone.pressControl(/^Download \d/);
  await captureScreen(phone, 'downloads-course-running');
  await phone.pressControl('Back');
  await phone.pressControl('Back');
  await phone.openTab('Library');
  await captureScreen(phone, 'downloads');
  await phone.pressControl('Remove download');
  await captureScreen(phone, 'downloads-remove');
});
