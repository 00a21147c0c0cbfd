import { writeFile } from 'node:fs/promises';

import { API_URL } from '../support/addresses';
import { expect, test } from '../support/fixtures';
import { waitForSave } from '../support/storage';
import {
  approveUpload,
  chooseFiles,
  createPdf,
  createPhoto,
  DEFAULT_UPLOAD_FIELDS,
  listUploads,
  PREFILLED_UPLOAD_HREF,
  sendForReview,
  uploadMaterial,
} from '../support/uploads';

async function openPrefilledForm(phone) {
  const account = await phone.launchSignedIn();
  await phone.page.goto(PREFILLED_UPLOAD_HREF);
  return account;
}

/** Returns a path, because Playwright takes seconds to pass so large a buffer to the browser. */
async function writeOversizedPdf() {
  const path = test.info().outputPath('oversized.pdf');
  await writeFile(path, createPdf({ paddingBytes: 30 * 1024 * 1024 }).buffer);
  return path;
}

/** Returns the dimensions of each page's image, as "1200x1600". */
async function listImageSizes(request, { token }, { fileKey }) {
  const headers = { Authorization: `Bearer ${token}` };
  const response = await request.get(`${API_URL}/files/${fileKey}`, { headers });
  const matches = (await response.text()).matchAll(/\/Width (\d+)\s+\/Height (\d+)/g);
  return [...matches].map(([, width, height]) => `${width}x${height}`);
}

test(
  'a 30 MB PDF is rejected, and a valid one is pending and unlisted until it is approved',
  { tag: '@acceptance-8' },
  async ({ phone, server }) => {
    const account = await phone.launchSignedIn();
    await phone.pressControl('Profile');
    await phone.pressControl(/^My uploads/);
    await phone.pressControl('Upload a paper');

    await chooseFiles(phone, 'Choose a PDF', await writeOversizedPdf());
    await expect(phone.getText('over the 25 MB limit')).toBeVisible();

    await chooseFiles(phone, 'Choose a PDF', createPdf());
    await phone.selectOption('Department', 'Mathematics');
    await phone.selectOption('Course', /^MTH 201/);
    await phone.selectOption('Session', '2021/2022');
    await phone.enterText('Title (optional)', 'Quaternions resit');
    await sendForReview(phone);
    await phone.pressControl('See my uploads');
    await expect(phone.getControl(/Quaternions resit.*Pending/)).toBeVisible();

    await phone.page.goto('/');
    await phone.searchMaterials('quaternions');
    await expect(phone.getText(/^Nothing found/)).toBeVisible();

    const [upload] = await listUploads(server, account);
    await approveUpload(server, upload);
    await phone.page.goto('/');
    await phone.searchMaterials('quaternions');
    await expect(phone.getControl(/MTH 201 · Quaternions resit/)).toBeVisible();
  },
);

test('a large photo is resized to 1,600 pixels', async ({ phone, server, request }) => {
  const account = await openPrefilledForm(phone);
  const photo = await createPhoto(phone, { width: 2400, height: 3200 });

  await chooseFiles(phone, 'Pick from the gallery', photo);
  await expect(phone.getText(/^1\sphoto/)).toBeVisible();
  await sendForReview(phone);

  const [upload] = await listUploads(server, account);
  expect(await listImageSizes(request, account, upload)).toEqual(['1200x1600']);
});

test('photos are sent as they were edited', async ({ phone, server, request }) => {
  const account = await openPrefilledForm(phone);
  await chooseFiles(phone, 'Pick from the gallery', [
    await createPhoto(phone, { width: 900, height: 1200 }),
    await createPhoto(phone, { width: 500, height: 500 }),
  ]);
  await expect(phone.getText(/^2\sphotos/)).toBeVisible();
  await chooseFiles(phone, 'Use the camera', await createPhoto(phone, { width: 600, height: 800 }));

  await phone.pressControl('Edit page 3');
  await phone.pressControl('Rotate');
  await phone.pressControl('Move earlier');
  await expect(phone.getText('Page 2 of 3')).toBeVisible();
  await phone.pressControl('Move earlier');
  await expect(phone.getText('Page 1 of 3')).toBeVisible();
  await phone.pressControl('Close');
  await phone.pressControl('Edit page 3');
  await phone.pressControl('Remove');
  await expect(phone.getText(/^2\sphotos/)).toBeVisible();
  await sendForReview(phone);

  const [upload] = await listUploads(server, account);
  expect(await listImageSizes(request, account, upload)).toEqual(['800x600', '900x1200']);
});

test('the form keeps a file that is rejected as a duplicate', async ({ phone, server }) => {
  const file = createPdf();
  await uploadMaterial(server, await server.createAccount(), { file });
  await openPrefilledForm(phone);

  await chooseFiles(phone, 'Choose a PDF', file);
  await phone.pressControl('Send for review');

  await expect(phone.getText('Already in the catalogue')).toBeVisible();
  await expect(phone.getText(file.name)).toBeVisible();
});

test('a retry after a lost response and a relaunch creates one upload', async ({
  phone,
  server,
}) => {
  const account = await openPrefilledForm(phone);
  const file = createPdf();
  await chooseFiles(phone, 'Choose a PDF', file);
  // Chromium omits file parts from an intercepted body, so the test forwards its own copy.
  await phone.interceptRequests(/^\/uploads$/, async (route) => {
    await server.sendRequest('POST', '/uploads', {
      account,
      headers: { 'Idempotency-Key': route.request().headers()['idempotency-key'] },
      multipart: { ...DEFAULT_UPLOAD_FIELDS, files: file },
    });
    await route.abort();
  });
  await phone.pressControl('Send for review');
  await expect(phone.getText("We couldn't reach Pastwise")).toBeVisible();
  await waitForSave(phone, 'drafts', 'idempotencyKey');

  await phone.restoreRequests();
  await phone.page.reload();
  await sendForReview(phone);

  expect(await listUploads(server, account)).toHaveLength(1);
});
