import { expect, test } from '../support/fixtures';
import { abortRequest } from '../support/Phone';
import { uploadMaterial } from '../support/uploads';

test(
  'filters list only matching approved materials',
  { tag: '@acceptance-7' },
  async ({ phone, server }) => {
    const { courseId } = await server.findPastQuestion();
    const { materials: approvedMaterials } = await server.sendRequest(
      'GET',
      `/courses/${courseId}`,
    );
    await uploadMaterial(server, await server.createAccount(), { courseCode: 'CSC 201' });
    // The list is virtualised, so a tall window is needed to render every row.
    await phone.page.setViewportSize({ width: 390, height: 3000 });
    await phone.launchAsGuest();
    await phone.openTab('Search');

    await phone.selectOption('Faculty', 'Science');
    await phone.selectOption('Department', 'Computer Science');
    await phone.selectOption('Level', '200 level');
    await phone.selectOption('Course', /^CSC 201/);

    await expect(phone.getControl(/ \d+\spages?/)).toHaveText(
      approvedMaterials.map(() => /^CSC 201 · /),
    );
    await expect(phone.getText(/^(Pending|Rejected)$/)).toHaveCount(0);
  },
);

test('a misspelt title finds the course', async ({ phone }) => {
  await phone.launchAsGuest();
  // Empties the unfiltered list, which can contain the expected row.
  await phone.searchMaterials('xylophone');
  await expect(phone.getText(/^Nothing found/)).toBeVisible();

  await phone.searchMaterials('data structres');

  await expect(phone.getControl(/^CSC 201 · Data Structures/).first()).toBeVisible();
});

test('search shows the offline state when requests fail on a connected phone', async ({
  phone,
}) => {
  await phone.launchAsGuest();
  await phone.interceptRequests(/./, abortRequest);

  await phone.searchMaterials('csc 201');

  await expect(phone.getText('Searching your downloads only')).toBeVisible();
});
