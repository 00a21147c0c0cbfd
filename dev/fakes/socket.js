/** The part of `WebSocket` that the app uses, plus `emit` methods that act as the server. */
function createFakeSocket(url) {
  const socket = {
    url,
    sentMessages: [],
    isClosed: false,
    send: (text) => void socket.sentMessages.push(JSON.parse(text)),
    close: () => socket.emitClose(1000),
    emitOpen: () => socket.onopen?.(),
    emitMessage: (message) => socket.onmessage?.({ data: JSON.stringify(message) }),
    emitClose(code) {
      socket.isClosed = true;
      socket.onclose?.({ code });
    },
  };
  return socket;
}

/** Returns the `openSocket` service. Its `sockets` property lists every socket that it opened. */
export function createFakeSocketOpener() {
  const sockets = [];

  function openSocket(url) {
    sockets.push(createFakeSocket(url));
    return sockets.at(-1);
  }

  return Object.assign(openSocket, { sockets });
}
