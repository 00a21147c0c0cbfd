import { act, screen } from 'expo-router/testing-library';

import { buildReply, buildRequestPage } from '../../../dev/fakes/api/community';
import { buildPage, buildUser } from '../../../dev/fakes/fixtures';
import { signOut } from '../../src/operations/session';
import { rejectWithCode } from '../support/dependencies';
import {
  advanceTime,
  enterText,
  pressControl,
  renderApp,
  selectOption,
  setIsOnline,
} from '../support/renderApp';
import { renderThread, THREAD_URL } from '../support/renderThread';

const user = buildUser();
const FORM_URL = '/requests/new?courseCode=CSC%20201&type=test&sessionYear=2022%2F2023&body=Trees';

async function submitReply(api) {
  await renderThread({ api });
  await enterText('Reply', 'I have it');
  await pressControl('Send reply');
}

describe('the feed', () => {
  it('requests the selected filters', async () => {
    const { api } = await renderApp('/community', { user });

    await selectOption('Course', /CSC 201/);
    await selectOption('Status', 'Fulfilled');
    await pressControl('Mine', 'checkbox');

    const expectedFilters = { course: 'CSC 201', state: 'fulfilled', isMine: true };
    expect(api.listRequests.mock.lastCall[0]).toMatchObject(expectedFilters);
  });

  it('clears the Mine filter at sign-out', async () => {
    const dependencies = await renderApp('/community', { user });
    await pressControl('Mine', 'checkbox');
    dependencies.api.listRequests.mockClear();

    await act(() => signOut(dependencies));
    await advanceTime();

    expect(screen.getByRole('checkbox', { name: 'Mine' })).not.toBeChecked();
    expect(dependencies.api.listRequests.mock.calls.filter(([{ isMine }]) => isMine)).toEqual([]);
  });

  it('is replaced by a message offline', async () => {
    const dependencies = await renderApp('/community');

    await setIsOnline(dependencies, false);

    expect(screen.getByText(/Community needs a connection/)).toBeVisible();
    expect(screen.queryByText('CSC 201 · 2022/2023')).toBeNull();
  });
});

describe('the request form', () => {
  it('posts the prefilled values and opens the thread', async () => {
    const { api } = await renderApp(FORM_URL, { user });

    await pressControl('Post request');

    expect(api.createRequest).toHaveBeenCalledWith(
      { courseCode: 'CSC 201', type: 'test', year: '2022/2023', body: 'Trees' },
      expect.any(String),
    );
    expect(screen).toHavePathname(THREAD_URL);
  });

  it('requires a course and a description', async () => {
    await renderApp('/requests/new', { user });

    await pressControl('Post request');

    expect(screen.getByRole('alert', { name: 'Choose the course.' })).toBeVisible();
    expect(screen.getByRole('alert', { name: "Say what you're looking for." })).toBeVisible();
  });

  it('lists the materials that match the course, type and session', async () => {
    const { api } = await renderApp(FORM_URL, { user });

    const expectedFilters = { course: 'CSC 201', type: 'test', sessionYear: '2022/2023' };
    expect(api.listMaterials.mock.lastCall[0]).toMatchObject(expectedFilters);
    expect(await screen.findByText('CSC 201 · Data Structures')).toBeVisible();
  });

  it('shows the limit when the server rejects a sixth open request', async () => {
    const createRequest = rejectWithCode('too_many_open_requests', 409);
    const { api } = await renderApp(FORM_URL, { user, api: { createRequest } });
    api.listRequests.mockResolvedValue(buildRequestPage([], { openRequestCount: 5 }));

    await pressControl('Post request');

    expect(await screen.findByText(/You already have 5 open requests/)).toBeVisible();
  });
});

describe.each([
  [FORM_URL, 'What do you need?'],
  [THREAD_URL, 'Reply'],
])('the text field at %s', (url, label) => {
  it('keeps its text through a loss of connection', async () => {
    const dependencies = await renderApp(url, { user });
    await enterText(label, 'Photos are fine');

    await setIsOnline(dependencies, false);
    await setIsOnline(dependencies, true);

    expect(await screen.findByLabelText(label)).toHaveDisplayValue('Photos are fine');
  });
});

describe('a thread', () => {
  it('sends a reply that links a material', async () => {
    const { api } = await renderThread();
    await pressControl('Link a material');
    await pressControl(/CSC 201 · Data Structures/);

    await pressControl('Send reply');

    const expectedContent = { body: '', materialId: 'material-1' };
    expect(api.createReply).toHaveBeenCalledWith('request-1', expectedContent, expect.any(String));
  });

  it('clears the field after a reply is sent', async () => {
    await submitReply();

    expect(screen.getByLabelText('Reply')).toHaveDisplayValue('');
  });

  it('loads later pages until it shows the sent reply', async () => {
    const sentReply = buildReply({ id: 'reply-2', body: 'I have it' });
    const { api } = await renderThread({ api: { createReply: async () => sentReply } });
    api.listReplies.mockImplementation(async (_, cursor) =>
      cursor ? buildPage([sentReply]) : buildPage([buildReply()], { nextCursor: 'cursor-1' }),
    );
    await enterText('Reply', 'I have it');

    await pressControl('Send reply');

    expect(await screen.findByText('I have it')).toBeVisible();
  });

  it('keeps the text of a reply that fails', async () => {
    await submitReply({ createReply: rejectWithCode('timeout') });

    expect(screen.getByLabelText('Reply')).toHaveDisplayValue('I have it');
  });

  it('shows the error of a reply that fails', async () => {
    await submitReply({ createReply: rejectWithCode('timeout') });

    expect(screen.getByRole('alert', { name: /too slow/ })).toBeVisible();
  });

  it('has no reply field once closed', async () => {
    await renderThread({ request: { state: 'closed' } });

    expect(await screen.findByText(/This request is closed/)).toBeVisible();
    expect(screen.queryByLabelText('Reply')).toBeNull();
  });

  it('says when a linked material was taken down', async () => {
    await renderThread({ replies: [buildReply({ materialId: 'material-1' })] });

    expect(await screen.findByText(/linked material is no longer/)).toBeVisible();
  });

  it('opens a prefilled upload form', async () => {
    await renderThread();

    await pressControl(/Upload this material/);

    expect(screen).toHaveSearchParams({
      courseCode: 'CSC 201',
      type: 'past_question',
      sessionYear: '2022/2023',
      requestId: 'request-1',
    });
  });

  it('lets its author close it after a confirmation', async () => {
    const { api } = await renderThread({ request: { authorId: user.id } });

    await pressControl('Close request');
    await pressControl('Yes, close it');

    expect(api.closeRequest).toHaveBeenCalledWith('request-1');
  });

  it('cannot be marked fulfilled before a reply links a material', async () => {
    await renderThread({ request: { authorId: user.id, canFulfil: false } });

    expect(await screen.findByText(/Once a reply links a material/)).toBeVisible();
    expect(screen.queryByRole('button', { name: 'Mark as fulfilled' })).toBeNull();
  });

  it('is marked seen when it is unread', async () => {
    const { api } = await renderThread({ request: { isUnread: true } });

    await screen.findByText('Replies');

    expect(api.markThreadSeen.mock.calls).toEqual([['request-1']]);
  });
});
