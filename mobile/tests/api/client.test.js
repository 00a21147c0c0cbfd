import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import axios, { AxiosError, AxiosHeaders } from 'axios';

import { createFakeApiClient } from '../../../dev/fakes/api';
import openApiDocument from '../../../server/openapi.json';
import { createApiClient } from '../../src/api/client';

const ENDPOINTS_DIRECTORY = path.join(__dirname, '../../src/api/endpoints');

/** Creates a client whose transport answers with `sendResponse(config)`. */
function createClient(sendResponse) {
  const adapter = jest.fn(sendResponse);
  jest.replaceProperty(axios.defaults, 'adapter', adapter);
  const options = {
    baseUrl: 'https://api.pastwise.example',
    getHeaders: () => ({ Authorization: 'Bearer token-1' }),
    onUnauthorized: jest.fn(),
  };
  return { api: createApiClient(options), adapter, ...options };
}

function respondWithStatus(status, data, headers) {
  return async (config) => {
    const responseHeaders = new AxiosHeaders({ 'content-type': 'application/json', ...headers });
    const response = { status, data, headers: responseHeaders };
    if (status >= 400) {
      throw new AxiosError(`status ${status}`, undefined, config, null, response);
    }
    return response;
  };
}

function failWithAxiosCode(axiosCode) {
  return () => Promise.reject(new AxiosError('no response', axiosCode));
}

afterEach(() => {
  jest.restoreAllMocks();
});

describe('the API client', () => {
  it('sends the session headers', async () => {
    const { api, adapter } = createClient(respondWithStatus(200, {}));

    await api.getUsage();

    expect(adapter.mock.lastCall[0].headers.Authorization).toBe('Bearer token-1');
  });

  it('sets a timeout of 20 seconds', async () => {
    const { api, adapter } = createClient(respondWithStatus(200, {}));

    await api.getUsage();

    expect(adapter.mock.lastCall[0].timeout).toBe(20_000);
  });

  it('percent-encodes an id from a deep link', async () => {
    const { api, adapter } = createClient(respondWithStatus(200, {}));

    await api.getMaterial('../me/export');

    expect(adapter.mock.lastCall[0].url).toBe('/materials/..%2Fme%2Fexport');
  });

  it.each([
    [
      'an error body',
      respondWithStatus(409, { code: 'duplicate_file' }),
      { code: 'duplicate_file', status: 409 },
    ],
    ['Retry-After', respondWithStatus(429, {}, { 'retry-after': '42' }), { retryAfterSeconds: 42 }],
    ["a proxy's error page", respondWithStatus(502, '<html>'), { code: 'http_error', status: 502 }],
    [
      "a carrier's top-up page",
      respondWithStatus(200, '<html>', { 'content-type': 'text/html' }),
      { code: 'network_error' },
    ],
    ['a timeout', failWithAxiosCode('ETIMEDOUT'), { code: 'timeout' }],
    ['a failed connection', failWithAxiosCode('ERR_NETWORK'), { code: 'network_error' }],
  ])('converts %s to an AppError', async (_name, sendResponse, expectedError) => {
    const { api } = createClient(sendResponse);

    await expect(api.getUsage()).rejects.toMatchObject(expectedError);
  });

  it('calls onUnauthorized after a 401 for the current token', async () => {
    const { api, onUnauthorized } = createClient(respondWithStatus(401, { code: 'invalid_token' }));

    await api.getProfile().catch(() => {});

    expect(onUnauthorized).toHaveBeenCalledTimes(1);
  });

  it('ignores a 401 for an earlier token', async () => {
    const { api, onUnauthorized } = createClient(respondWithStatus(401, { code: 'invalid_token' }));

    await api.revokeToken('token-0').catch(() => {});

    expect(onUnauthorized).not.toHaveBeenCalled();
  });

  it('does not call onUnauthorized after a network failure', async () => {
    const { api, onUnauthorized } = createClient(failWithAxiosCode('ERR_NETWORK'));

    await api.getProfile().catch(() => {});

    expect(onUnauthorized).not.toHaveBeenCalled();
  });

  it('has the same methods as its fake', () => {
    const { api, ...options } = createClient();

    expect(Object.keys(createFakeApiClient(options)).sort()).toEqual(Object.keys(api).sort());
  });

  it.each(readdirSync(ENDPOINTS_DIRECTORY))('names only generated types in %s', (fileName) => {
    const source = readFileSync(path.join(ENDPOINTS_DIRECTORY, fileName), 'utf8');
    const typeNames = [...source.matchAll(/Schemas\['(\w+)'\]/g)].map(([, name]) => name);

    expect(typeNames).not.toEqual([]);
    expect(typeNames.filter((name) => !(name in openApiDocument.components.schemas))).toEqual([]);
  });
});
