import { screen } from 'expo-router/testing-library';

import { buildUpload } from '../../../dev/fakes/api/uploads';
import { buildPage, buildUser } from '../../../dev/fakes/fixtures';
import { rejectWithCode } from '../support/dependencies';
import { advanceTime, pressControl, renderApp } from '../support/renderApp';

function renderMyUploads(api) {
  return renderApp('/uploads', { user: buildUser(), api });
}

function renderUpload(fields) {
  return renderMyUploads({ listMyUploads: async () => buildPage([buildUpload(fields)]) });
}

describe('My uploads', () => {
  const unreadEndpoint = { getUnreadCounts: async () => ({ requestCount: 0, uploadCount: 1 }) };

  it('shows the reason for a rejection', async () => {
    await renderUpload({ status: 'rejected', rejectReason: 'Blurred' });

    expect(await screen.findByText('Rejected')).toBeVisible();
    expect(screen.getByText('Blurred')).toBeVisible();
  });

  it('offers no resend after a takedown', async () => {
    await renderUpload({ status: 'rejected', isTakenDown: true });

    expect(await screen.findByText('Taken down')).toBeVisible();
    expect(screen.queryByText('Correct and resend')).toBeNull();
  });

  it.each([
    ['material', '/materials/upload-1'],
    ['solution', '/reader/solution/upload-1'],
    ['answer_key', '/reader/key/upload-1'],
  ])('opens an item of kind %s at %s', async (kind, expectedPath) => {
    await renderUpload({ kind, id: 'upload-1' });

    await pressControl(/CSC 201/);

    expect(screen).toHavePathname(expectedPath);
  });

  it('marks new decisions as seen', async () => {
    const { api } = await renderMyUploads(unreadEndpoint);

    await advanceTime();

    expect(api.markUploadsSeen).toHaveBeenCalledTimes(1);
  });

  it('refetches the unread counts after it marks decisions as seen', async () => {
    const { api } = await renderMyUploads(unreadEndpoint);

    await advanceTime();

    const [seenOrder] = api.markUploadsSeen.mock.invocationCallOrder;
    expect(api.getUnreadCounts.mock.invocationCallOrder.at(-1)).toBeGreaterThan(seenOrder);
  });

  it('leaves decisions unread when the list fails to load', async () => {
    const listMyUploads = rejectWithCode('network_error');
    const { api } = await renderMyUploads({ ...unreadEndpoint, listMyUploads });

    await screen.findByRole('button', { name: 'Try again' });

    expect(api.markUploadsSeen).not.toHaveBeenCalled();
  });
});
