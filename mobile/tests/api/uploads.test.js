import NativeFormData from 'react-native/Libraries/Network/FormData';

const FILE_PART = { uri: 'file:///documents/drafts/1.jpg', name: 'upload', type: 'image/jpeg' };

/** Runs axios on React Native's `FormData`, and resolves with the `XMLHttpRequest` that it sent. */
async function captureUploadRequest() {
  const request = {
    headers: {},
    upload: { addEventListener: jest.fn() },
    open: jest.fn(),
    send: jest.fn(),
    setRequestHeader: (name, value) => (request.headers[name.toLowerCase()] = value),
  };
  Object.assign(global, { FormData: NativeFormData, XMLHttpRequest: jest.fn(() => request) });
  // axios reads these globals when it loads.
  const { createApiClient } = jest.requireActual('../../src/api/client');
  const api = createApiClient({ baseUrl: 'https://api.pastwise.example', getHeaders: () => ({}) });

  api.uploadAnswerKey({
    fields: { priceNaira: 500, requestId: undefined },
    fileParts: [FILE_PART],
    idempotencyKey: 'key-1',
    onProgress: jest.fn(),
  });
  await jest.advanceTimersByTimeAsync(0);
  return request;
}

describe('an upload request on React Native', () => {
  // Android passes a Content-Type to MultipartBody, which throws on axios's urlencoded default.
  it('sends the idempotency key and leaves Content-Type to the platform', async () => {
    const { headers } = await captureUploadRequest();

    expect(headers).toEqual({ accept: expect.any(String), 'idempotency-key': 'key-1' });
  });

  it('sends the defined fields, then each file by URI', async () => {
    const { send } = await captureUploadRequest();

    expect(send.mock.lastCall[0].getParts()).toMatchObject([
      { fieldName: 'priceNaira', string: '500' },
      { fieldName: 'files', uri: FILE_PART.uri, headers: { 'content-type': 'image/jpeg' } },
    ]);
  });

  it('has no limit on its total duration', async () => {
    const { timeout } = await captureUploadRequest();

    expect(timeout).toBe(0);
  });
});
