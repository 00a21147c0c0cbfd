import { followThread, openThread, postRequest } from '../support/community';
import { expect, test } from '../support/fixtures';
import {
  approveUpload,
  chooseFiles,
  createPdf,
  listUploads,
  sendForReview,
} from '../support/uploads';

async function submitRequestForm(phone, body) {
  await phone.pressControl('Course');
  await phone.page.getByRole('searchbox').fill('pol 201');
  await phone.pressControl(/^POL 201/, 'radio');
  await phone.enterText('What do you need?', body);
  await phone.pressControl('Post request');
  await expect(phone.getControl('Close request')).toBeVisible();
}

test(
  'a sixth open request is blocked with a message',
  { tag: '@acceptance-10' },
  async ({ phone, server }) => {
    const account = await phone.launchSignedIn();
    await Promise.all(Array.from({ length: 4 }, () => postRequest(server, account)));
    await phone.openTab('Community');
    await phone.pressControl(/^Ask for a material 4 of your 5/);
    await submitRequestForm(phone, 'The fifth request');
    await phone.pressControl('Back');

    await phone.pressControl(/^Ask for a material 5 of your 5/);

    await expect(phone.getText(/You already have 5 open requests/)).toBeVisible();
    await expect(phone.getControl('Post request')).toBeHidden();
  },
);

test('a reply arrives live on a second phone', async ({ phone, createPhone, server }) => {
  const request = await postRequest(server, await server.createAccount());
  const secondPhone = await createPhone();
  await followThread(secondPhone, request);
  await phone.launchSignedIn();
  await openThread(phone, request);

  await phone.enterText('Reply', 'I have it <b>at home</b>.');
  await phone.pressControl('Send reply');

  await expect(secondPhone.getText('I have it <b>at home</b>.')).toBeVisible();
});

test('a reply that is resent after a lost response is posted once', async ({ phone, server }) => {
  const request = await postRequest(server, await phone.launchSignedIn());
  await openThread(phone, request);
  await phone.enterText('Reply', 'Still looking.');
  await phone.interceptRequests(/replies$/, async (route) => {
    await route.fetch();
    await route.abort();
  });
  await phone.pressControl('Send reply');
  await expect(phone.getText(/We couldn't reach Pastwise/).last()).toBeVisible();
  await expect(phone.getControl('Send reply')).toBeEnabled();
  await phone.restoreRequests();

  await phone.pressControl('Send reply');

  await expect(phone.getControl('Reply', 'textbox')).toHaveValue('');
  const { replyCount } = await server.sendRequest('GET', `/requests/${request.id}`);
  expect(replyCount).toBe(1);
});

test('an approved upload fulfils a request', async ({ phone, createPhone, server }) => {
  test.slow();
  const request = await postRequest(server, await phone.launchSignedIn());
  await followThread(phone, request);
  const uploaderPhone = await createPhone();
  const uploader = await uploaderPhone.launchSignedIn();
  await openThread(uploaderPhone, request);
  await uploaderPhone.pressControl(/^Upload this material/);
  await chooseFiles(uploaderPhone, 'Choose a PDF', createPdf());
  await sendForReview(uploaderPhone);
  const [upload] = await listUploads(server, uploader);

  await approveUpload(server, upload);
  await phone.pressControl('Mark as fulfilled');

  await expect(phone.getControl(/^POL 201 · .* Past question · 2012\/2013/)).toBeVisible();
  await expect(phone.getText(/^Fulfilled$/)).toBeVisible();
});
