import { expect, test } from '../support/fixtures';
import { abortRequest, stallRequest } from '../support/Phone';
import { captureRequestStates, captureScreen, LONG_NAME } from '../support/screenshots';
import {
  chooseFiles,
  createPdf,
  createPhoto,
  PREFILLED_UPLOAD_HREF,
  publishMaterial,
  rejectUpload,
  uploadMaterial,
  uploadSolution,
} from '../support/uploads';

const UPLOAD_PATH_PATTERN = /^\/uploads$/;

async function captureAfterText(phone, text, name) {
  await expect(phone.getText(text).first()).toBeVisible();
  await captureScreen(phone, name);
}

test('empty upload form', async ({ phone, server }) => {
  await phone.page.goto('/uploads/new');
  await captureAfterText(phone, 'Sign in first', 'upload-guest');

  await phone.launchSignedIn(await server.createAccount({ displayName: LONG_NAME }));
  await phone.page.goto('/uploads/new');
  await captureAfterText(phone, 'Add the pages', 'upload-empty');

  await phone.pressControl('Send for review');
  await phone.getText('credited to').scrollIntoViewIfNeeded();
  await captureScreen(phone, 'upload-invalid');

  await phone.pressControl("My course isn't listed");
  await phone.enterText('Course code', 'gly305');
  await captureScreen(phone, 'upload-course-suggestion');
  await phone.pressControl('Send to moderators');
  await captureAfterText(phone, 'GLY 305', 'upload-course-suggested');
  await phone.pressControl('Done');

  await phone.setIsOffline(true);
  await captureScreen(phone, 'upload-offline');
});

test('photo upload', async ({ phone }) => {
  await phone.launchSignedIn();
  await phone.page.goto(PREFILLED_UPLOAD_HREF);
  const headings = ['Section A', 'Section B', 'Section C'];
  const photos = await Promise.all(headings.map((heading) => createPhoto(phone, { heading })));
  await chooseFiles(phone, 'Pick from the gallery', photos);
  await captureAfterText(phone, /^3\sphotos/, 'upload-photos');

  await phone.pressControl('Edit page 1');
  await captureScreen(phone, 'upload-photo-editor');
  await phone.pressControl('Rotate');
  await phone.pressControl('Close');

  await phone.interceptRequests(UPLOAD_PATH_PATTERN, stallRequest);
  await phone.pressControl('Send for review');
  await captureAfterText(phone, 'Keep Pastwise open', 'upload-sending');
  await phone.pressControl('Cancel');

  await phone.interceptRequests(UPLOAD_PATH_PATTERN, abortRequest);
  await phone.pressControl('Send for review');
  await captureAfterText(phone, "We couldn't reach", 'upload-failed');

  await phone.restoreRequests();
  await phone.pressControl('Send for review');
  await captureAfterText(phone, 'Sent for review', 'upload-sent');
});

test('solution and answer key forms', async ({ phone, server }) => {
  await phone.launchSignedIn(await server.createAccount({ role: 'moderator' }));
  const { id } = await server.findPastQuestion();
  await phone.page.goto(`/solutions/new?materialId=${id}`);
  await captureAfterText(phone, 'Your working for', 'upload-solution');

  await phone.page.goto(`/answer-keys/new?materialId=${id}`);
  const name = 'CSC201_2023-2024_first_semester_marking_scheme_final_corrected (2).pdf';
  await chooseFiles(phone, 'Choose a PDF', { ...createPdf(), name });
  await captureAfterText(phone, name, 'upload-answer-key');
});

test('my uploads', async ({ phone, server }) => {
  const account = await phone.launchSignedIn();
  await phone.page.goto('/uploads');
  await captureAfterText(phone, 'No uploads yet', 'my-uploads-empty');

  await phone.pressControl('New upload');
  await chooseFiles(phone, 'Choose a PDF', createPdf());
  await expect(phone.getControl('Remove PDF')).toBeVisible();
  const material = await publishMaterial(server, account);
  await uploadSolution(server, account, { materialId: material.id });
  const title = 'Second-order differential equations, Laplace transforms and series solutions';
  const note = await uploadMaterial(server, account, { type: 'note', title });
  await rejectUpload(server, note, 'Page 2 is too blurred to read. Please retake it in daylight.');
  await phone.page.goto('/uploads');
  await captureAfterText(phone, 'Rejected', 'my-uploads');

  await captureRequestStates(phone, 'my-uploads', '/uploads', /^\/me\/uploads$/);
  await phone.setIsOffline(true);
  await captureScreen(phone, 'my-uploads-offline');
});
