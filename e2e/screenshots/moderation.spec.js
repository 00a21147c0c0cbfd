import { createModerator, postRequest } from '../support/community';
import { expect, test } from '../support/fixtures';
import { captureRequestStates, captureScreen, LONG_NAME } from '../support/screenshots';
import {
  approveUpload,
  publishMaterial,
  uploadAnswerKey,
  uploadMaterial,
} from '../support/uploads';

async function launchAsModerator(phone) {
  const student = await phone.server.createAccount({ displayName: LONG_NAME });
  const moderator = await phone.launchSignedIn(await createModerator(phone.server));
  return { student, moderator };
}

async function captureReview(phone, item, name) {
  await phone.page.goto(`/moderation/${item.id}`);
  await expect(phone.getControl(/^(Reject|Dismiss)$/)).toBeVisible();
  await captureScreen(phone, name);
}

test('queue', async ({ phone }) => {
  await launchAsModerator(phone);
  await phone.pressControl('Profile');
  await expect(phone.getText(/waiting for a decision/)).toBeVisible();
  await captureScreen(phone, 'moderation-profile');

  await phone.pressControl(/^Moderation queue/);
  await expect(phone.getControl(/^All \(/, 'tab')).toBeVisible();
  await captureScreen(phone, 'moderation-queue');

  // Other tests suggest courses in the same database.
  await phone.interceptRequests(/^\/moderation$/, async (route) => {
    const page = await (await route.fetch()).json();
    const counts = Object.fromEntries(Object.keys(page.counts).map((kind) => [kind, 0]));
    await route.fulfill({ json: { ...page, items: [], counts } });
  });
  await phone.page.reload();
  await expect(phone.getControl('All', 'tab')).toBeVisible();
  await expect(phone.page.getByRole('progressbar')).toBeHidden();
  await captureScreen(phone, 'moderation-queue-empty');
  await phone.restoreRequests();
  await captureRequestStates(phone, 'moderation-queue', '/moderation', /^\/moderation/);
});

test('queue opened by a student', async ({ phone }) => {
  await phone.launchSignedIn();
  await phone.page.goto('/moderation');
  await expect(phone.getText('For moderators only')).toBeVisible();
  await captureScreen(phone, 'moderation-student');
});

test('uploads and keys', async ({ phone, server }) => {
  const { student, moderator } = await launchAsModerator(phone);
  const fields = { courseCode: 'POL 201', sessionYear: '2013/2014' };
  const material = await publishMaterial(server, student, fields);
  await captureReview(phone, await uploadMaterial(server, student, fields), 'review-upload');

  await phone.pressControl('Edit details');
  await phone.enterText('Title', 'Second semester examination');
  await captureScreen(phone, 'review-edit');

  await phone.pressControl('Save');
  await phone.pressControl('Reject');
  await phone.pressControl('Already in the catalogue', 'radio');
  await captureScreen(phone, 'review-reject');

  await phone.pressControl('Reject upload');
  await expect(phone.getText(/^Rejected by/)).toBeAttached();
  await captureScreen(phone, 'review-decided');

  const keyFields = { materialId: material.id };
  await approveUpload(server, await uploadAnswerKey(server, moderator, keyFields));
  await captureReview(phone, await uploadAnswerKey(server, moderator, keyFields), 'review-key');

  await phone.pressControl(/^POL 201/);
  await phone.getControl('Take down this material').scrollIntoViewIfNeeded();
  await captureScreen(phone, 'moderation-material');

  await phone.pressControl('Take down the key');
  await captureScreen(phone, 'moderation-take-down');
});

test('reports and suspensions', async ({ phone, server }) => {
  const { student, moderator } = await launchAsModerator(phone);
  const request = await postRequest(server, student, { body: 'Buy tomorrow’s paper from me.' });
  const postReport = (targetType, targetId) =>
    server.sendRequest('POST', '/reports', {
      account: moderator,
      data: { targetType, targetId, reason: 'Selling or leaking an exam' },
    });
  await captureReview(phone, await postReport('request', request.id), 'review-report');
  await captureReview(phone, await postReport('user', student.user.id), 'review-report-user');

  await phone.pressControl('Suspend');
  await phone.pressControl('Spam or scams', 'radio');
  await phone.pressControl('Suspend student');
  await expect(phone.getText('The student is suspended.')).toBeVisible();
  await phone.page.goto('/moderation/suspensions');
  await expect(phone.getControl(/^Reinstate/).first()).toBeVisible();
  await captureScreen(phone, 'moderation-suspensions');
});

test('course suggestion', async ({ phone, server }) => {
  const { student } = await launchAsModerator(phone);
  const suggestion = await server.sendRequest('POST', '/course-suggestions', {
    account: student,
    data: { courseCode: `ZOO ${phone.page.viewportSize().width}`, title: 'Animal Behaviour' },
  });
  await captureRequestStates(phone, 'review', `/moderation/${suggestion.id}`, /^\/moderation/);
  await captureReview(phone, suggestion, 'review-course');

  await phone.selectOption('Department', 'Accounting');
  await phone.selectOption('Level', '300 level');
  await phone.setIsOffline(true);
  await captureScreen(phone, 'review-offline');

  await phone.setIsOffline(false);
  await phone.pressControl('Add course');
  await expect(phone.getText(/^Approved by/)).toBeVisible();
  await captureScreen(phone, 'review-course-added');
});
