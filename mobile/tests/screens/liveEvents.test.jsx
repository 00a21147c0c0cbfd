import { focusManager } from '@tanstack/react-query';
import { act, screen } from 'expo-router/testing-library';

import { buildReply } from '../../../dev/fakes/api/community';
import { buildPage, buildUser } from '../../../dev/fakes/fixtures';
import { signOut } from '../../src/operations/session';
import { rejectWithCode } from '../support/dependencies';
import { advanceTime, renderApp } from '../support/renderApp';
import { THREAD_URL } from '../support/renderThread';

const user = buildUser();

async function emitEvent(socket, event) {
  socket.emitMessage(event);
  await advanceTime();
}

async function acceptLatestSocket({ openSocket }) {
  const socket = openSocket.sockets.at(-1);
  socket.emitOpen();
  await emitEvent(socket, { type: 'subscribed' });
  return socket;
}

async function renderConnectedApp(url, options) {
  const dependencies = await renderApp(url, options);
  return { ...dependencies, socket: await acceptLatestSocket(dependencies.services) };
}

beforeEach(() => focusManager.setFocused(true));

describe('the connection', () => {
  it('is not opened for a guest outside a thread', async () => {
    const { services } = await renderApp('/community');

    expect(services.openSocket.sockets).toEqual([]);
  });

  it('follows the open thread for a guest', async () => {
    const { socket } = await renderConnectedApp(THREAD_URL);

    expect(socket.sentMessages).toEqual([{ token: null, requestId: 'request-1' }]);
  });

  it('sends the token in a message instead of the URL', async () => {
    const { socket } = await renderConnectedApp('/community', { user });

    expect(socket.url).toBe('https://api.pastwise.example/events');
    expect(socket.sentMessages).toEqual([{ token: 'token-user-1', requestId: null }]);
  });

  it.each([
    ['in the background', () => focusManager.setFocused(false)],
    ['offline', ({ services }) => services.network.setIsOnline(false)],
    ['after sign-out', signOut],
  ])('is closed %s', async (_, changeState) => {
    const dependencies = await renderConnectedApp('/community', { user });

    await act(async () => changeState(dependencies));
    await advanceTime(60_000);

    expect(dependencies.services.openSocket.sockets).toMatchObject([{ isClosed: true }]);
  });

  it('leads to sign-in when the server rejects the token', async () => {
    const { socket } = await renderConnectedApp('/community', { user });

    await act(async () => socket.emitClose(4401));

    expect(await screen.findByRole('alert', { name: /You were signed out/ })).toBeVisible();
  });
});

describe('an open thread', () => {
  const threadChangedEvent = { type: 'thread_changed', requestId: 'request-1' };

  it('shows a new reply', async () => {
    const { api, socket } = await renderConnectedApp(THREAD_URL);
    api.listReplies.mockResolvedValue(buildPage([buildReply({ body: 'I have it' })]));

    await emitEvent(socket, threadChangedEvent);

    expect(screen.getByText('I have it')).toBeVisible();
  });

  it('shows a reply that was posted during a disconnection', async () => {
    const { api, services, socket } = await renderConnectedApp(THREAD_URL);
    socket.emitClose(1006);
    api.listReplies.mockResolvedValue(buildPage([buildReply({ body: 'I have it' })]));
    await advanceTime(1000);

    await acceptLatestSocket(services);

    expect(screen.getByText('I have it')).toBeVisible();
  });

  it('shows a reply that was posted while the first page was loading', async () => {
    let resolveFirstPage;
    const listReplies = () => new Promise((resolve) => (resolveFirstPage = resolve));
    const { api, socket } = await renderConnectedApp(THREAD_URL, { api: { listReplies } });
    api.listReplies.mockResolvedValue(buildPage([buildReply({ body: 'I have it' })]));
    await emitEvent(socket, threadChangedEvent);

    resolveFirstPage(buildPage([]));

    expect(await screen.findByText('I have it')).toBeVisible();
  });

  it('disappears when the request is taken down', async () => {
    const { api, socket } = await renderConnectedApp(THREAD_URL);
    api.getRequest.mockImplementation(rejectWithCode('request_not_found', 404));

    await emitEvent(socket, threadChangedEvent);

    expect(screen.getByText(/This request was removed/)).toBeVisible();
  });
});

describe('an unread badge', () => {
  it('counts a thread with a new reply on the Community tab', async () => {
    const { api, socket } = await renderConnectedApp('/', { user });
    api.getUnreadCounts.mockResolvedValue({ requestCount: 1, uploadCount: 0 });

    await emitEvent(socket, { type: 'thread_unread', requestId: 'request-1' });

    expect(screen.getByRole('tab', { name: 'Community, 1 new' })).toBeVisible();
  });

  it("counts a moderator's decision on My uploads", async () => {
    const { api, socket } = await renderConnectedApp('/profile', { user });
    api.getUnreadCounts.mockResolvedValue({ requestCount: 0, uploadCount: 1 });

    await emitEvent(socket, { type: 'submission_decided', submissionId: 'material-1' });

    expect(screen.getByText('1 new decision')).toBeVisible();
  });
});
