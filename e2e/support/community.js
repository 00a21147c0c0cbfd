import { expect } from '@playwright/test';

const DEFAULT_REQUEST_FIELDS = {
  courseCode: 'POL 201',
  type: 'past_question',
  year: '2012/2013',
  body: 'Does anyone have the second semester paper?',
};

export function createModerator(server) {
  return server.createAccount({ displayName: 'Funke Adeyemi', role: 'moderator' });
}

export function postRequest(server, account, fields) {
  const data = { ...DEFAULT_REQUEST_FIELDS, ...fields };
  return server.sendRequest('POST', '/requests', { account, data });
}

export function postReply(server, account, request, data) {
  return server.sendRequest('POST', `/requests/${request.id}/replies`, { account, data });
}

export async function openThread(phone, request) {
  await phone.page.goto(`/requests/${request.id}`);
  await expect(phone.getControl('Replies', 'heading')).toBeAttached();
}

/** Opens a thread, and waits until the server confirms that it will send the thread's events. */
export async function followThread(phone, request) {
  const subscription = new Promise((resolve) => {
    phone.page.on('websocket', (socket) =>
      socket.on('framereceived', ({ payload }) => payload.includes(request.id) && resolve()),
    );
  });
  await openThread(phone, request);
  await subscription;
}
