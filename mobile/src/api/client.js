import { create as createAxios, isCancel } from 'axios';

import { AppError } from '../lib/errors';
import { createAccountEndpoints } from './endpoints/accounts';
import { createBillingEndpoints } from './endpoints/billing';
import { createCatalogueEndpoints } from './endpoints/catalogue';
import { createCommunityEndpoints } from './endpoints/community';
import { createModerationEndpoints } from './endpoints/moderation';
import { createUploadEndpoints } from './endpoints/uploads';
import { createUsageEndpoints } from './endpoints/usage';

export const REQUEST_TIMEOUT_MS = 20_000;

function convertAxiosError(error) {
  const { response, message } = error;
  if (isCancel(error)) {
    return new AppError('cancelled', message);
  }
  if (!response) {
    return new AppError(error.code === 'ETIMEDOUT' ? 'timeout' : 'network_error', message);
  }
  return new AppError(response.data?.code ?? 'http_error', response.data?.message ?? message, {
    status: response.status,
    retryAfterSeconds: Number(response.headers['retry-after']) || undefined,
  });
}

function checkJsonResponse({ status, headers }) {
  const contentType = headers['content-type'];
  if (status !== 204 && !contentType?.includes('application/json')) {
    throw new AppError('network_error', `expected a JSON response, got ${contentType}`);
  }
}

/**
 * Every method resolves with the response body and rejects with an `AppError`.
 * `onUnauthorized` runs when the server rejects the token that `getHeaders` still returns.
 */
export function createApiClient({ baseUrl, getHeaders, onUnauthorized }) {
  const http = createAxios({
    baseURL: baseUrl,
    timeout: REQUEST_TIMEOUT_MS,
    transitional: { clarifyTimeoutError: true },
  });

  /** `config` is an axios request config. */
  async function sendRequest(method, url, config = {}) {
    const headers = { ...getHeaders(), ...config.headers };
    const response = await http.request({ ...config, method, url, headers }).catch((error) => {
      if (error.response?.status === 401 && headers.Authorization === getHeaders().Authorization) {
        onUnauthorized();
      }
      throw convertAxiosError(error);
    });
    // A Wi-Fi portal or a carrier's top-up page answers 200 with HTML.
    checkJsonResponse(response);
    return response.data;
  }

  return {
    getFileUrl: (fileKey) => http.getUri({ url: `/files/${fileKey}` }),
    getEventsUrl: () => http.getUri({ url: '/events' }).replace(/^http/, 'ws'),
    getHeaders,
    ...createAccountEndpoints(sendRequest),
    ...createBillingEndpoints(sendRequest),
    ...createCatalogueEndpoints(sendRequest),
    ...createCommunityEndpoints(sendRequest),
    ...createModerationEndpoints(sendRequest),
    ...createUploadEndpoints(sendRequest),
    ...createUsageEndpoints(sendRequest),
  };
}
