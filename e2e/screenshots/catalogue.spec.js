import { expect, test } from '../support/fixtures';
import { captureRequestStates, captureScreen, LONG_NAME } from '../support/screenshots';

function respondWithItems(items) {
  return (route) => route.fulfill({ json: { items, nextCursor: null } });
}

test('welcome', async ({ phone }) => {
  await phone.page.goto('/');
  await expect(phone.getText('Formerly Federal University, Zuma')).toBeVisible();
  await captureScreen(phone, 'welcome');

  await phone.pressControl('Start browsing');
  await phone.selectOption('Faculty', 'Science');
  await captureScreen(phone, 'welcome-studies');

  await phone.pressControl('Level');
  await captureScreen(phone, 'welcome-studies-select');
});

test('home of a new guest', async ({ phone }) => {
  await phone.launchAsGuest();
  await expect(phone.getControl('See all')).toBeVisible();
  await captureScreen(phone, 'home-new');

  await phone.pressControl('Create');
  await captureScreen(phone, 'home-create-sheet');
  await captureRequestStates(phone, 'home', '/', /^\/(trending|usage)/);
});

test('home of a regular reader', async ({ phone, server }) => {
  await phone.launchSignedIn();
  await phone.pressControl('Profile');
  await phone.pressControl(/^Faculty and level/);
  await phone.selectOption('Faculty', 'Science');
  await phone.selectOption('Level', '200 level');
  await phone.pressControl('Save');
  await expect(phone.getControl(/Science, 200 level/)).toBeVisible();
  for (const course of ['MTH 201', 'CSC 201']) {
    const { id, pageCount } = await server.findMaterial({ course, type: 'past_question' });
    await phone.page.goto(`/reader/material/${id}?page=2`);
    await expect(phone.getText(`2 of ${pageCount}`)).toBeVisible();
    await phone.pressControl('Back');
    await phone.waitForHome();
  }

  await phone.pressControl(/^Add your courses/);
  for (const course of ['CSC 201', 'MTH 201', 'GST 212']) {
    await phone.pressControl('Add a course');
    await phone.page.getByRole('searchbox').fill(course);
    await phone.pressControl(new RegExp(`^${course}`), 'radio');
    await expect(phone.getControl(`Unpin ${course}`)).toBeVisible();
  }
  await captureScreen(phone, 'home-my-courses');

  await phone.pressControl('Done');
  await captureScreen(phone, 'home');

  await phone.setIsOffline(true);
  await phone.page.reload();
  await expect(phone.getControl('Open your downloads')).toBeVisible();
  await captureScreen(phone, 'home-offline');
});

test('home with a long name', async ({ phone, server }) => {
  await phone.launchSignedIn(await server.createAccount({ displayName: LONG_NAME }));
  await expect(phone.getControl('See all')).toBeVisible();
  await captureScreen(phone, 'home-long-name');
});

test('trending', async ({ phone }) => {
  await phone.launchAsGuest();
  await phone.pressControl('See all');
  await expect(phone.getControl(/pages/).first()).toBeVisible();
  await captureScreen(phone, 'trending');
  await captureRequestStates(phone, 'trending', '/trending', /^\/trending/);
});

test('search', async ({ phone }) => {
  await phone.launchAsGuest();
  await phone.searchMaterials('csc 201');
  await captureScreen(phone, 'search-course');

  await phone.selectOption('Faculty', 'Science');
  await phone.selectOption('Level', '200 level');
  await phone.searchMaterials('binary search tree');
  await captureScreen(phone, 'search-inside-pages');

  await phone.searchMaterials('xylophone');
  await captureScreen(phone, 'search-empty');

  await phone.pressControl('Course');
  await expect(phone.getControl(/^CSC 201/, 'radio')).toBeVisible();
  await captureScreen(phone, 'search-course-filter');
  await captureRequestStates(phone, 'search', '/search', /^\/materials/);
});

test('search offline', async ({ phone, server }) => {
  await phone.launchAsGuest();
  await phone.page.goto(`/materials/${(await server.findPastQuestion()).id}`);
  await phone.pressControl('Download');
  await expect(phone.getText('Downloaded')).toBeVisible();
  await phone.setIsOffline(true);
  await captureScreen(phone, 'material-offline');

  await phone.pressControl('Back');
  await phone.searchMaterials('csc201');
  await captureScreen(phone, 'search-offline');
});

test('material', async ({ phone, server }) => {
  const href = `/materials/${(await server.findPastQuestion()).id}`;
  await phone.page.goto(href);
  await expect(phone.getControl('Read')).toBeVisible();
  await captureScreen(phone, 'material');
  await captureRequestStates(phone, 'material', href, /^\/materials/);

  await phone.page.goto(`/materials/${crypto.randomUUID()}`);
  await expect(phone.getText('No longer available')).toBeVisible();
  await captureScreen(phone, 'material-removed');
});

test('course', async ({ phone, server }) => {
  const href = `/courses/${(await server.findPastQuestion()).courseId}`;
  await phone.page.goto(href);
  await expect(phone.getText('Past questions by session')).toBeVisible();
  await captureScreen(phone, 'course');
  await captureRequestStates(phone, 'course', href, /^\/courses/);

  await phone.page.goto(href);
  await phone.pressControl('Pin to Home');
  await phone.setIsOffline(true);
  await captureScreen(phone, 'course-offline');
});

test('an empty catalogue', async ({ phone }) => {
  await phone.interceptRequests(/^\/(trending|materials)/, respondWithItems([]));
  await phone.launchAsGuest();
  await phone.getControl('Upload a paper').scrollIntoViewIfNeeded();
  await captureScreen(phone, 'home-empty');

  await phone.openTab('Search');
  await expect(phone.getText('Nothing found')).toBeVisible();
  await captureScreen(phone, 'search-empty-catalogue');

  await phone.page.goto('/trending');
  await expect(phone.getControl('Upload a paper')).toBeVisible();
  await captureScreen(phone, 'trending-empty');
});

test('a crashed screen', async ({ phone }) => {
  await phone.launchAsGuest();
  await phone.interceptRequests(/^\/materials/, respondWithItems([{ id: 'malformed' }]));
  await phone.openTab('Search');
  await expect(phone.getText('Something went wrong')).toBeVisible();
  await captureScreen(phone, 'crash');
});

test('not found', async ({ phone }) => {
  await phone.page.goto('/no-such-screen');
  await expect(phone.getControl('Go to Home')).toBeVisible();
  await captureScreen(phone, 'not-found');
});
