import { openThread, postReply, postRequest } from '../support/community';
import { expect, test } from '../support/fixtures';
import { captureRequestStates, captureScreen, LONG_NAME } from '../support/screenshots';

async function findSeededRequest(server, course) {
  const { items } = await server.sendRequest('GET', '/requests', { params: { course } });
  return items.at(-1);
}

test('feed', async ({ phone }) => {
  await phone.launchAsGuest();
  await phone.openTab('Community');
  await expect(phone.getControl(/^Ask for a material/)).toBeVisible();
  await captureScreen(phone, 'community');

  await phone.selectOption('Course', /^ACC 201/);
  await expect(phone.getControl('Clear filters')).toBeVisible();
  await captureScreen(phone, 'community-empty');

  await captureRequestStates(phone, 'community', '/community', /^\/requests/);
  await phone.setIsOffline(true);
  await captureScreen(phone, 'community-offline');
});

test('request form', async ({ phone, server }) => {
  const account = await phone.launchSignedIn();
  await phone.pressControl('Create');
  await phone.pressControl(/^Ask for a material/);
  await phone.pressControl('Post request');
  await captureScreen(phone, 'request-form-errors');

  await phone.selectOption('Course', /^CSC 201/);
  await phone.enterText('What do you need?', 'Does anyone have the first semester paper?');
  await expect(phone.getControl('Already in the catalogue', 'heading')).toBeVisible();
  await captureScreen(phone, 'request-form');

  await Promise.all(Array.from({ length: 5 }, () => postRequest(server, account)));
  await phone.pressControl('Post request');
  await expect(phone.getText('Your open requests')).toBeVisible();
  await captureScreen(phone, 'request-form-limit');
});

test('thread of its author', async ({ phone, server }) => {
  const request = await postRequest(server, await phone.launchSignedIn());
  const replier = await server.createAccount({ displayName: LONG_NAME });
  const [material] = await server.listMaterials({ course: request.courseCode });
  await postReply(server, replier, request, { body: 'Is it this one?', materialId: material.id });
  await phone.openTab('Community');
  await phone.pressControl('New (1)', 'checkbox');
  await expect(phone.getControl(/^POL 201/)).toHaveCount(1);
  await captureScreen(phone, 'community-unread');

  await phone.pressControl(/^POL 201/);
  await expect(phone.getControl('Mark as fulfilled')).toBeVisible();
  await captureScreen(phone, 'thread-author');

  await phone.pressControl('Close request');
  await captureScreen(phone, 'thread-close');

  await phone.pressControl('Cancel');
  await phone.pressControl('Link a material');
  await phone.page.getByRole('dialog').getByRole('button', { name: 'POL 201' }).first().click();
  await phone.enterText('Reply', 'Almost. This is the one that I meant, thank you for looking.');
  await captureScreen(phone, 'thread-composer');

  await phone.pressControl('Send reply');
  await expect(phone.getControl('Reply', 'textbox')).toHaveValue('');
  await expect(phone.getText(/^Almost/)).toBeInViewport();
  await captureScreen(phone, 'thread-replies');
});

test('thread of another student', async ({ phone, server }) => {
  await openThread(phone, await findSeededRequest(server, 'LAW 301'));
  await captureScreen(phone, 'thread-closed');

  const request = await findSeededRequest(server, 'MTH 201');
  await openThread(phone, request);
  await captureScreen(phone, 'thread-guest');
  await captureRequestStates(phone, 'thread', `/requests/${request.id}`, /^\/requests/);
  await phone.setIsOffline(true);
  await captureScreen(phone, 'thread-offline');
});

test('reports and blocks', async ({ phone, server }) => {
  const request = await postRequest(server, await server.createAccount({ displayName: LONG_NAME }));
  await phone.launchSignedIn();
  await openThread(phone, request);
  await phone.pressControl(/^Options for/);
  await captureScreen(phone, 'thread-menu');

  await phone.pressControl('Report this request');
  await phone.pressControl('Spam or advertising', 'radio');
  await captureScreen(phone, 'report');

  await phone.pressControl('Send report');
  await expect(phone.getText('Report sent')).toBeVisible();
  await captureScreen(phone, 'report-sent');

  await phone.pressControl('Done');
  await phone.pressControl(/^Options for/);
  await phone.pressControl('Block this student');
  await captureScreen(phone, 'block');

  await phone.pressControl('Block');
  await phone.pressControl('Profile');
  await phone.pressControl('Blocked students');
  await expect(phone.getControl(/^Unblock/)).toBeVisible();
  await captureScreen(phone, 'blocked-students');

  await phone.pressControl(/^Unblock/);
  await expect(phone.getText('Nobody is blocked')).toBeVisible();
  await captureScreen(phone, 'blocked-students-empty');
});
