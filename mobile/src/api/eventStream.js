const INVALID_TOKEN_CLOSE_CODE = 4401;
const INITIAL_RECONNECT_DELAY_MS = 1000;
const MAX_RECONNECT_DELAY_MS = 60_000;

/** Exponential backoff with jitter, so that clients do not all reconnect at once after a restart. */
function getReconnectDelayMs(failureCount) {
  const delayMs = Math.min(INITIAL_RECONNECT_DELAY_MS * 2 ** failureCount, MAX_RECONNECT_DELAY_MS);
  return (delayMs * (1 + Math.random())) / 2;
}

/**
 * Keeps a socket from `openSocket()` subscribed until `closeStream`, or until the server rejects
 * `token`. The server replays nothing, so each connection's first event reaches `onEvent` as a
 * `resync`. docs/community.md describes the protocol.
 */
export function openEventStream({ openSocket, token, onEvent, onUnauthorized }) {
  let socket;
  let isOpen = false;
  let requestId = null;
  let failureCount = 0;
  let reconnectTimer;

  function sendSubscription() {
    if (isOpen) {
      socket.send(JSON.stringify({ token, requestId }));
    }
  }

  function handleClose({ code }) {
    isOpen = false;
    if (code === INVALID_TOKEN_CLOSE_CODE) {
      onUnauthorized();
    } else {
      reconnectTimer = setTimeout(connectSocket, getReconnectDelayMs(failureCount));
      failureCount += 1;
    }
  }

  function handleFirstMessage() {
    failureCount = 0;
    socket.onmessage = ({ data }) => onEvent(JSON.parse(data));
    onEvent({ type: 'resync' });
  }

  function connectSocket() {
    socket = openSocket();
    socket.onopen = () => {
      isOpen = true;
      sendSubscription();
    };
    socket.onmessage = handleFirstMessage;
    socket.onclose = handleClose;
  }

  connectSocket();
  return {
    /** Null stops following. */
    followThread(nextRequestId) {
      requestId = nextRequestId;
      sendSubscription();
    },

    closeStream() {
      clearTimeout(reconnectTimer);
      Object.assign(socket, { onopen: null, onmessage: null, onclose: null });
      isOpen = false;
      socket.close();
    },
  };
}
