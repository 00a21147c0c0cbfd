import { act, screen } from 'expo-router/testing-library';

import { buildReply, buildRequest, buildRequestPage } from '../../../dev/fakes/api/community';
import { buildPage, buildSolution, buildUser } from '../../../dev/fakes/fixtures';
import { signOut } from '../../src/operations/session';
import { rejectWith } from '../support/dependencies';
import {
  advanceTime,
  enterText,
  pressControl,
  renderApp,
  selectOption,
} from '../support/renderApp';

const user = buildUser();
const THREAD_URL = '/requests/request-1';
const FORM_URL = '/requests/new?courseCode=CSC%20201&type=test&sessionYear=2022%2F2023&body=Trees';

function renderThread({ request, replies = [buildReply()], api } = {}) {
  return renderApp(THREAD_URL, {
    user,
    api: {
      getRequest: async () => buildRequest(request),
      listReplies: async () => buildPage(replies),
      ...api,
    },
  });
}

function setIsOnline({ network }, isOnline) {
  return act(async () => network.setIsOnline(isOnline));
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

  it('drops the Mine filter at sign-out', async () => {
    const dependencies = await renderApp('/community', { user });
    await pressControl('Mine', 'checkbox');
    dependencies.api.listRequests.mockClear();

    await act(() => signOut(dependencies));
    await advanceTime();

    expect(screen.getByRole('checkbox', { name: 'Mine' })).not.toBeChecked();
    expect(dependencies.api.listRequests.mock.calls.filter(([{ isMine }]) => isMine)).toEqual([]);
  });

  it('is replaced by a message offline', async () => {
    const { services } = await renderApp('/community');

    await setIsOnline(services, false);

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
    const createRequest = rejectWith('too_many_open_requests', 409);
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
    const { services } = await renderApp(url, { user });
    await enterText(label, 'Photos are fine');

    await setIsOnline(services, false);
    await setIsOnline(services, true);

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
    await renderThread();
    await enterText('Reply', 'I have it');

    await pressControl('Send reply');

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

  it('keeps a reply that fails, and shows why', async () => {
    await renderThread({ api: { createReply: rejectWith('timeout') } });
    await enterText('Reply', 'I have it');

    await pressControl('Send reply');

    expect(screen.getByRole('alert', { name: /too slow/ })).toBeVisible();
    expect(screen.getByLabelText('Reply')).toHaveDisplayValue('I have it');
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

describe('reports and blocks', () => {
  it.each([
    ['request', 'request-1', /Ifeanyi Eze's request/, 'Report this request'],
    ['reply', 'reply-1', /Tunde Bakare's reply/, 'Report this reply'],
    ['solution', 'solution-1', /Halima Yusuf's solution/, 'Report this solution'],
    ['user', 'user-2', /Tunde Bakare's reply/, 'Report this student'],
  ])('reports a %s', async (targetType, targetId, menuName, actionName) => {
    const { api } = await renderThread({ request: { solutions: [buildSolution()] } });
    await pressControl(menuName);
    await pressControl(actionName);

    await enterText('Details', ' It asks for money. ');
    await pressControl('Send report');

    const reason = 'It asks for money.';
    expect(api.createReport).toHaveBeenCalledWith({ targetType, targetId, reason });
  });

  it('confirms the report of a material', async () => {
    await renderApp('/materials/material-1', { user });
    await pressControl('Report');

    await pressControl('Shared without permission', 'radio');
    await pressControl('Send report');

    expect(screen.getByText('Report sent')).toBeOnTheScreen();
  });

  it('requires details when no common reason applies', async () => {
    await renderApp('/materials/material-1', { user });
    await pressControl('Report');

    await pressControl('Something else', 'radio');
    await pressControl('Send report');

    expect(screen.getByText('Choose a reason, or write your own.')).toBeOnTheScreen();
  });

  it('keeps the details of a report that is closed unsent', async () => {
    await renderApp('/materials/material-1', { user });
    await pressControl('Report');
    await enterText('Details', 'Page 3 is upside down.');

    await pressControl('Close');
    await pressControl('Report');

    expect(screen.getByLabelText('Details')).toHaveDisplayValue('Page 3 is upside down.');
  });

  it("hides a blocked student's reply", async () => {
    const { api } = await renderThread();
    await pressControl(/Tunde Bakare's reply/);
    await pressControl('Block this student');
    api.listReplies.mockResolvedValue(buildPage([]));

    await pressControl('Block');

    expect(api.blockUser).toHaveBeenCalledWith('user-2');
    expect(await screen.findByText('Nobody has replied yet.')).toBeVisible();
  });

  it('unblocks a student', async () => {
    const blocks = ['Tunde Bakare', 'Seyi Ojo'].map((displayName, index) => ({
      userId: `blocked-${index}`,
      displayName,
      createdAt: '2027-01-05T09:00:00Z',
    }));
    const listBlocks = async () => buildPage(blocks);
    const { api } = await renderApp('/profile/blocked', { user, api: { listBlocks } });

    await pressControl('Unblock Tunde Bakare');

    expect(api.unblockUser).toHaveBeenCalledWith('blocked-0');
  });
});
