import { APP_URL } from '../support/addresses';
import { expect, test } from '../support/fixtures';
import {
  createCollection,
  createNote,
  getNoteEditor,
  openLibraryTab,
  pickMaterial,
  toggleFormat,
  typeNoteText,
} from '../support/library';
import { fulfilRequest } from '../support/Phone';
import { getPdfPage } from '../support/reader';
import { waitForSave } from '../support/storage';

const NOTES_TAB = 'Notes & stickies';
const PAPER_SEARCH_TEXT = 'CSC 201 past question 2023/2024';
const LINKED_NOTE = {
  title: 'Deleting from a search tree',
  text: 'Swap with the in-order successor',
  link: { searchText: PAPER_SEARCH_TEXT, page: 4 },
};

/** Returns an array that collects the URL, headers and body of everything that `page` sends. */
function recordRequests(page) {
  const requestTexts = [];
  page.on('request', (request) =>
    requestTexts.push(JSON.stringify([request.url(), request.headers(), request.postData()])),
  );
  page.on('websocket', (socket) =>
    socket.on('framesent', ({ payload }) => requestTexts.push(String(payload))),
  );
  return requestTexts;
}

function pasteIntoEditor(phone, contentsByType) {
  return getNoteEditor(phone).evaluate((element, contents) => {
    const clipboardData = new DataTransfer();
    Object.entries(contents).forEach(([type, content]) => clipboardData.setData(type, content));
    const eventOptions = { clipboardData, bubbles: true, cancelable: true };
    element.dispatchEvent(new ClipboardEvent('paste', eventOptions));
  }, contentsByType);
}

async function startNote(phone) {
  await phone.launchAsGuest();
  await openLibraryTab(phone, NOTES_TAB);
  await phone.pressControl('New note');
}

test(
  'each tab shows its empty state on a fresh install',
  { tag: '@acceptance-1' },
  async ({ phone }) => {
    const titlesByTab = {
      Downloads: 'No downloads yet',
      Collections: 'No collections yet',
      [NOTES_TAB]: 'No notes yet',
      Bookmarks: 'No bookmarks yet',
    };
    await phone.launchAsGuest();

    for (const [tab, expectedTitle] of Object.entries(titlesByTab)) {
      await openLibraryTab(phone, tab);

      await expect(phone.getControl(expectedTitle, 'heading')).toBeVisible();
    }
  },
);

test(
  'a note linked to page 4 opens the reader there',
  { tag: '@acceptance-11' },
  async ({ phone }) => {
    await phone.launchAsGuest();
    await createNote(phone, LINKED_NOTE);
    await openLibraryTab(phone, NOTES_TAB);

    await phone.pressControl('CSC 201 · page 4', 'link');

    await expect(getPdfPage(phone.page, 4)).toBeInViewport({ ratio: 0.9 });
    await expect(phone.getText(/^4 of \d+$/)).toBeVisible();
  },
);

test(
  'a note is gone after a reinstall and a sign-in to the same account',
  { tag: '@acceptance-11' },
  async ({ phone, createPhone }) => {
    const account = await phone.launchSignedIn();
    await createNote(phone, LINKED_NOTE);
    await waitForSave(phone, 'notes', LINKED_NOTE.title);
    const reinstalledPhone = await createPhone();
    // The server sends one code a minute to an address, so this sign-in gets an existing token.
    await reinstalledPhone.interceptRequests(/^\/auth\//, (route) =>
      fulfilRequest(route, 200, { ...account, resendAfterSeconds: 60 }),
    );

    await reinstalledPhone.launchSignedIn(account);
    await openLibraryTab(reinstalledPhone, NOTES_TAB);

    await expect(reinstalledPhone.getText('No notes yet')).toBeVisible();
  },
);

test('a linked note survives a relaunch', async ({ phone }) => {
  await phone.launchAsGuest();
  await createNote(phone, LINKED_NOTE);
  await waitForSave(phone, 'notes', '"page":4');
  await waitForSave(phone, 'documents', 'CSC 201');

  await phone.page.goto('/library?tab=notes');

  await expect(phone.getText(LINKED_NOTE.title)).toBeVisible();
  await expect(phone.getControl('CSC 201 · page 4', 'link')).toBeVisible();
});

test('formats survive closing and reopening a note', async ({ phone }) => {
  await startNote(phone);
  await typeNoteText(phone, 'Traversals');
  await phone.page.keyboard.press('Enter');
  for (const label of ['Numbered list', 'Bold', 'Italic', 'Underline']) {
    await toggleFormat(phone, label);
  }
  await phone.page.keyboard.type('inorder');

  await phone.pressControl('Done');
  await phone.pressControl(/^Traversals/);

  for (const selector of ['ol li', 'b', 'i', 'u']) {
    await expect(getNoteEditor(phone).locator(selector)).toHaveText('inorder');
  }
});

test('typed and pasted markup stays text and loads no image', async ({ phone }) => {
  const markup = `<img src="${APP_URL}/remote-image.png"><b>bold</b> &amp;`;
  const expectedText = `${markup} pasted`;
  const requestTexts = recordRequests(phone.page);
  await startNote(phone);

  await typeNoteText(phone, markup);
  await pasteIntoEditor(phone, { 'text/html': `${markup}pasted`, 'text/plain': ' pasted' });
  await phone.pressControl('Sticky', 'switch');
  await phone.pressControl('Done');
  await phone.getText(expectedText).click();

  await expect(getNoteEditor(phone)).toHaveText(expectedText);
  expect(requestTexts.join()).not.toContain('remote-image');
});

test('dragging a collection reorders the list', async ({ phone }) => {
  const { page } = phone;
  await phone.launchAsGuest();
  await openLibraryTab(phone, 'Collections');
  for (const name of ['Week 3', 'Week 2', 'Week 1']) {
    await createCollection(phone, name);
  }
  const handles = page.getByTestId('drag-handle');
  await expect(handles).toHaveCount(3);
  await handles.first().hover();
  const { x, y, width, height } = await handles.last().boundingBox();

  await page.mouse.down();
  await expect.poll(async () => (await handles.first().boundingBox()).x).toBeLessThan(x);
  await page.mouse.move(x + width / 2, y + height, { steps: 20 });
  await page.mouse.up();

  await expect(phone.getText(/^Week \d$/)).toHaveText(['Week 2', 'Week 3', 'Week 1']);
});

test('no request carries note, bookmark or collection data', async ({ phone }) => {
  const privateText = 'confidential';
  const requestTexts = recordRequests(phone.page);
  await phone.launchSignedIn();

  await createNote(phone, { ...LINKED_NOTE, title: privateText, text: privateText });
  await openLibraryTab(phone, 'Collections');
  await createCollection(phone, privateText);
  await phone.pressControl(new RegExp(`^${privateText}`));
  await phone.pressControl('Add a material');
  await pickMaterial(phone, PAPER_SEARCH_TEXT);
  await phone.pressControl(/^CSC 201/);
  await expect(getPdfPage(phone.page, 1)).toBeVisible();
  await phone.pressControl('Bookmark');
  await phone.enterText('Label (optional)', privateText);
  await phone.pressControl('Done');
  await phone.page.goto('/');
  await phone.waitForHome();

  expect(requestTexts.join()).toContain('/usage/open');
  expect(requestTexts.join()).not.toMatch(new RegExp(`${privateText}|bookmark|documentKey`, 'i'));
});
