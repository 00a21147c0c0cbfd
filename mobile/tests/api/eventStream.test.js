import { createFakeSocketOpener } from '../../../dev/fakes/socket';
import { openEventStream } from '../../src/api/eventStream';

const ABNORMAL_CLOSE_CODE = 1006;

function openStream() {
  const openSocket = createFakeSocketOpener();
  const handlers = { onEvent: jest.fn(), onUnauthorized: jest.fn() };
  const stream = openEventStream({ openSocket, token: 'token-1', ...handlers });
  return { stream, sockets: openSocket.sockets, ...handlers };
}

function acceptSubscription(socket) {
  socket.emitOpen();
  socket.emitMessage({ type: 'subscribed' });
}

/** Drops the latest socket, and returns the fake time that passes until the next one opens. */
function measureReconnectDelayMs(sockets) {
  const closeTime = Date.now();
  sockets.at(-1).emitClose(ABNORMAL_CLOSE_CODE);
  jest.advanceTimersToNextTimer();
  return Date.now() - closeTime;
}

afterEach(() => jest.restoreAllMocks());

describe('openEventStream', () => {
  it('sends the token and the followed thread once the socket opens', () => {
    const { stream, sockets } = openStream();
    stream.followThread('request-1');

    sockets[0].emitOpen();

    expect(sockets[0].sentMessages).toEqual([{ token: 'token-1', requestId: 'request-1' }]);
  });

  it('sends the token again when the followed thread changes', () => {
    const { stream, sockets } = openStream();
    acceptSubscription(sockets[0]);

    stream.followThread('request-2');

    expect(sockets[0].sentMessages.at(-1)).toEqual({ token: 'token-1', requestId: 'request-2' });
  });

  it('passes events to onEvent', () => {
    const { sockets, onEvent } = openStream();
    acceptSubscription(sockets[0]);

    sockets[0].emitMessage({ type: 'thread_unread', requestId: 'request-1' });

    expect(onEvent).toHaveBeenLastCalledWith({ type: 'thread_unread', requestId: 'request-1' });
  });

  it('reports a resync after each connection', () => {
    const { sockets, onEvent } = openStream();
    acceptSubscription(sockets[0]);
    measureReconnectDelayMs(sockets);

    acceptSubscription(sockets[1]);

    expect(onEvent.mock.calls).toEqual([[{ type: 'resync' }], [{ type: 'resync' }]]);
  });

  it('doubles the reconnect delay up to a minute', () => {
    jest.spyOn(Math, 'random').mockReturnValue(1);
    const { sockets } = openStream();

    const delaysMs = Array.from({ length: 8 }, () => measureReconnectDelayMs(sockets));

    expect(delaysMs).toEqual([1000, 2000, 4000, 8000, 16_000, 32_000, 60_000, 60_000]);
  });

  it('resets the reconnect delay after a subscription succeeds', () => {
    const { sockets } = openStream();
    measureReconnectDelayMs(sockets);
    measureReconnectDelayMs(sockets);

    acceptSubscription(sockets.at(-1));

    expect(measureReconnectDelayMs(sockets)).toBeLessThanOrEqual(1000);
  });

  it('calls onUnauthorized instead of reconnecting after close code 4401', () => {
    const { sockets, onUnauthorized } = openStream();

    sockets[0].emitClose(4401);
    jest.runOnlyPendingTimers();

    expect(onUnauthorized).toHaveBeenCalledTimes(1);
    expect(sockets).toHaveLength(1);
  });

  it('closes the socket without reconnecting on closeStream', () => {
    const { stream, sockets } = openStream();

    stream.closeStream();
    jest.runOnlyPendingTimers();

    expect(sockets.map(({ isClosed }) => isClosed)).toEqual([true]);
  });

  it('cancels a scheduled reconnect on closeStream', () => {
    const { stream, sockets } = openStream();
    sockets[0].emitClose(ABNORMAL_CLOSE_CODE);

    stream.closeStream();
    jest.runOnlyPendingTimers();

    expect(sockets).toHaveLength(1);
  });
});
