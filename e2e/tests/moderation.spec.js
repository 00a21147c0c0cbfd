import { createModerator } from '../support/community';
import { expect, test } from '../support/fixtures';
import { getPdfPage } from '../support/reader';
import { publishMaterial, rejectUpload, uploadAnswerKey, uploadMaterial } from '../support/uploads';

async function openReview(phone, item) {
  await phone.launchSignedIn(await createModerator(phone.server));
  await phone.page.goto(`/moderation/${item.id}`);
  await expect(phone.getControl('Approve')).toBeVisible();
}

async function openKeyReview(phone) {
  const { server } = phone;
  const uploader = await createModerator(server);
  const material = await publishMaterial(server, uploader);
  const answerKey = await uploadAnswerKey(server, uploader, { materialId: material.id });
  await openReview(phone, answerKey);
  return answerKey;
}

test(
  'the author of a rejected upload sees the status and the reason',
  { tag: '@acceptance-9' },
  async ({ phone, createPhone, server }) => {
    test.slow();
    const upload = await uploadMaterial(server, await phone.launchSignedIn());
    await phone.pressControl('Profile');
    const moderatorPhone = await createPhone();
    await openReview(moderatorPhone, upload);

    await moderatorPhone.pressControl('Reject');
    await moderatorPhone.pressControl('Pages are missing', 'radio');
    await moderatorPhone.enterText('Details', 'Add section B.');
    await moderatorPhone.pressControl('Reject upload');
    await phone.pressControl('My uploads 1 new decision');

    await expect(phone.getText(/^Rejected$/)).toBeVisible();
    await expect(phone.getText('Pages are missing. Add section B.')).toBeVisible();
  },
);

test(
  'the approved upload of a deleted account is credited to "Former student"',
  { tag: '@acceptance-12' },
  async ({ phone, server }) => {
    const material = await publishMaterial(server, await phone.launchSignedIn());
    await phone.page.goto(`/materials/${material.id}`);
    await expect(phone.getText('Shared by Amaka Obi')).toBeVisible();
    await phone.pressControl('Back');
    await phone.pressControl('Profile');

    await phone.pressControl('Delete account');
    await phone.confirmAccountDeletion();

    await phone.page.goto(`/materials/${material.id}`);
    await expect(phone.getText('Shared by Former student')).toBeVisible();
  },
);

test('a moderator reads a pending key', async ({ phone }) => {
  await openKeyReview(phone);

  await phone.pressControl('Read');

  await expect(getPdfPage(phone.page, 1)).toBeVisible();
});

test('approving a key publishes it on its material', async ({ phone, server }) => {
  const { id, materialId } = await openKeyReview(phone);

  await phone.pressControl('Approve');

  await expect(phone.getControl(/^MTH 201 · .* Official key$/)).toBeVisible();
  const { answerKey } = await server.sendRequest('GET', `/materials/${materialId}`);
  expect(answerKey.id).toBe(id);
});

test('the second moderator to decide sees the first decision', async ({ phone, server }) => {
  const upload = await uploadMaterial(server, await server.createAccount());
  await openReview(phone, upload);
  await rejectUpload(server, upload, 'Not study material');

  await phone.pressControl('Approve');

  await expect(phone.getText('Another moderator already decided this.')).toBeVisible();
  await expect(phone.getText(/^Rejected by /)).toBeVisible();
});
