import { expect, test } from '../support/fixtures';
import {
  createCollection,
  createNote,
  openLibraryTab,
  pickMaterial,
  toggleFormat,
  typeNoteText,
} from '../support/library';
import { createSubscriber } from '../support/purchases';
import { captureScreen, LONG_NAME } from '../support/screenshots';

const NOTES = [
  {
    title: `Carnot cycle, as ${LONG_NAME} explained it`,
    text: 'Two temperatures set the efficiency.',
  },
  {
    title: 'Deleting from a search tree',
    text: 'Two children: swap with the in-order successor, then delete that leaf.',
    link: { searchText: 'CSC 201', page: 4 },
  },
  { isSticky: true, text: 'MTH 201 test moved to Thursday, 8 am, Lecture Theatre 2' },
  {
    isSticky: true,
    text: 'Laplace came out 3 years in a row',
    link: { searchText: 'MTH 201', page: 12 },
  },
];

async function typeFormattedText(phone) {
  await typeNoteText(phone, 'Three cases to remember, ');
  await toggleFormat(phone, 'Bold');
  await phone.page.keyboard.type('in this order');
  await toggleFormat(phone, 'Bold');
  await phone.page.keyboard.type(':\n- A leaf: remove it\nOne child: lift it\nTwo: swap first');
}

test('notes', async ({ phone }) => {
  await phone.launchAsGuest();
  await openLibraryTab(phone, 'Notes & stickies');
  await captureScreen(phone, 'notes-empty');

  for (const note of NOTES) {
    await createNote(phone, note);
  }
  await captureScreen(phone, 'notes');

  await phone.pressControl(/^Laplace/);
  await captureScreen(phone, 'note-sticky');
  await phone.pressControl('Edit link');
  await captureScreen(phone, 'note-link');
  await phone.pressControl('Close');
  await phone.pressControl('Delete note');
  await captureScreen(phone, 'notes-undo');

  await phone.enterText('Search your notes', 'xylophone');
  await captureScreen(phone, 'notes-no-match');
});

test('note editor', async ({ phone }) => {
  await phone.page.goto('/notes/new');
  await phone.enterText('Title', 'Deleting from a tree');
  await typeFormattedText(phone);
  await expect(phone.getText('Saved on this phone only')).toBeVisible();
  await captureScreen(phone, 'note-editor');

  await phone.page.evaluate(() => {
    IDBObjectStore.prototype.put = () => {
      throw new DOMException('the disk is full', 'QuotaExceededError');
    };
  });
  await phone.page.keyboard.type('.');
  await expect(phone.getControl('Try again')).toBeVisible();
  await captureScreen(phone, 'note-save-failed');
});

test('notes drawer in the dark theme', async ({ phone, server }) => {
  await phone.launchSignedIn(await createSubscriber(server));
  await createNote(phone, NOTES[1]);
  await openLibraryTab(phone, 'Notes & stickies');
  await phone.pressControl('CSC 201 · page 4', 'link');
  await phone.pressControl('Reading theme');
  await phone.pressControl('Dark', 'radio');
  await phone.pressControl('Close');
  await phone.pressControl('Notes');
  await phone.pressControl('Add a note on page 4');
  await typeFormattedText(phone);
  await captureScreen(phone, 'notes-drawer-editor');

  await phone.pressControl('Done');
  await captureScreen(phone, 'notes-drawer');

  await phone.getControl('Delete note').first().click();
  await phone.pressControl('Delete note');
  await captureScreen(phone, 'notes-drawer-empty');
});

test('collections', async ({ phone }) => {
  await phone.launchAsGuest();
  await openLibraryTab(phone, 'Collections');
  await captureScreen(phone, 'collections-empty');

  for (const name of [`From ${LONG_NAME}`, 'Tests', 'First semester exams', 'tests']) {
    await createCollection(phone, name);
  }
  await captureScreen(phone, 'collections-duplicate-name');
  await phone.pressControl('Close');

  await phone.pressControl(/^First semester/);
  await captureScreen(phone, 'collection-empty');
  for (const searchText of ['CSC 201', 'MTH 201']) {
    await phone.pressControl('Add a material');
    await pickMaterial(phone, searchText);
  }
  await phone.getControl('Download').first().click();
  await expect(phone.getText('1 downloaded')).toBeVisible();
  await captureScreen(phone, 'collection');

  await phone.pressControl('Back');
  await captureScreen(phone, 'collections');
  await phone.pressControl('Options for Tests');
  await captureScreen(phone, 'collections-menu');
  await phone.pressControl('Close');

  await phone.searchMaterials('CSC 201');
  await phone
    .getControl(/^CSC 201.*pages/)
    .first()
    .click();
  await phone.pressControl('Add to collection');
  await captureScreen(phone, 'collections-add');
});
