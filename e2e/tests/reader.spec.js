import { getReaderHref, getSplitReaderHref } from '../../mobile/src/lib/routes';
import { expect, test } from '../support/fixtures';
import { completeSubscription } from '../support/purchases';
import {
  downloadMaterial,
  getPane,
  getPdfPage,
  getPdfScroller,
  scrollToPage,
  spendQuota,
} from '../support/reader';
import { waitForSave } from '../support/storage';

async function findPaperRef(server) {
  return { kind: 'material', id: (await server.findPastQuestion()).id };
}

async function openPaperTwice(phone, server) {
  const paperRef = await findPaperRef(server);
  await phone.page.goto(getSplitReaderHref(paperRef, paperRef));
  const panes = [getPane(phone, 'top'), getPane(phone, 'bottom')];
  for (const pane of panes) {
    await expect(getPdfPage(pane, 1)).toBeVisible();
  }
  return panes;
}

test(
  'the 16th material shows the limit prompt, and opens after subscribing',
  { tag: '@acceptance-2' },
  async ({ phone, server }) => {
    const material = await server.findPastQuestion();
    await spendQuota(server, await phone.launchSignedIn(), 'open', 15);
    await phone.page.goto(`/materials/${material.id}`);

    await phone.pressControl('Read');

    await expect(phone.getText("You've used today's 15 free reads")).toBeVisible();
    await expect(
      phone.getText(/More at midnight. Your downloads still open offline/),
    ).toBeVisible();
    await expect(getPdfScroller(phone.page)).toBeHidden();

    await phone.pressControl('Get Pastwise Plus');
    await completeSubscription(phone);

    await expect(getPdfPage(phone.page, 1)).toBeVisible();
  },
);

test(
  'a download reads in airplane mode, and keeps its page after a relaunch',
  { tag: '@acceptance-3' },
  async ({ phone, server }) => {
    const material = await server.findPastQuestion();
    const pageIndicator = phone.getText(new RegExp(`^3 of ${material.pageCount}$`));
    await phone.launchAsGuest();
    await downloadMaterial(phone, material);
    await phone.setIsOffline(true);

    await phone.page.goto('/library');
    await phone.pressControl(/CSC 201/);
    await scrollToPage(phone.page, 3);
    await expect(pageIndicator).toBeVisible();
    await waitForSave(phone, 'progress', '"lastPage":3');
    await phone.page.goto('/library');
    await phone.pressControl(/CSC 201/);

    await expect(getPdfPage(phone.page, 3)).toBeInViewport();
    await expect(pageIndicator).toBeVisible();
  },
);

test('an interrupted download resumes at the offset where it stopped', async ({
  phone,
  server,
}) => {
  const material = await server.findPastQuestion();
  const exchanges = [];
  await phone.interceptRequests(/\.pdf$/, async (route) => {
    const { range } = route.request().headers();
    const response = await route.fetch();
    exchanges.push({ range, status: response.status() });
    const body = await response.body();
    await route.fulfill({ response, body: range ? body : body.subarray(0, 1000) });
  });

  await downloadMaterial(phone, material);
  await phone.pressControl('Read');

  await expect(getPdfPage(phone.page, 1)).toBeVisible();
  expect(exchanges).toEqual([{ status: 200 }, { range: 'bytes=1000-', status: 206 }]);
});

test('scrolling and zooming one pane leaves the other unmoved', async ({ phone, server }) => {
  const [topPane, bottomPane] = await openPaperTwice(phone, server);
  const initialBox = await getPdfPage(bottomPane, 1).boundingBox();

  await scrollToPage(topPane, 3);
  await getPdfScroller(topPane).dblclick();

  await expect
    .poll(async () => (await getPdfPage(topPane, 3).boundingBox())?.width)
    .toBe(2 * initialBox.width);
  await expect(topPane.getByText(/^3 of/)).toBeVisible();
  await expect(bottomPane.getByText(/^1 of/)).toBeVisible();
  expect(await getPdfPage(bottomPane, 1).boundingBox()).toEqual(initialBox);
});

test('dragging the divider resizes the panes', async ({ phone, server }) => {
  const [topPane] = await openPaperTwice(phone, server);
  const initialBox = await topPane.boundingBox();
  const { mouse } = phone.page;

  await phone.getControl('Height of the top pane', 'slider').hover();
  await mouse.down();
  await mouse.move(initialBox.width / 2, initialBox.y + initialBox.height + 160, { steps: 10 });
  await mouse.up();

  await expect
    .poll(async () => (await topPane.boundingBox()).height)
    .toBeGreaterThan(initialBox.height + 100);
});

test('rotation keeps the page', async ({ phone, server }) => {
  await phone.page.goto(getReaderHref(await findPaperRef(server)));
  await scrollToPage(phone.page, 3);
  const { width, height } = phone.page.viewportSize();

  await phone.page.setViewportSize({ width: height, height: width });

  await expect
    .poll(async () => (await getPdfPage(phone.page, 3).boundingBox())?.width)
    .toBeGreaterThan(width);
  await expect(getPdfPage(phone.page, 3)).toBeInViewport();
  await expect(phone.getText(/^3 of/)).toBeVisible();
});
