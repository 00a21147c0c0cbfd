import { expect } from '@playwright/test';

import { API_URL } from './addresses';

/** Arranges data through the real API. An account is `{token, user}`. */
export class TestServer {
  constructor(requestContext) {
    this.requestContext = requestContext;
  }

  /** `options` are Playwright's fetch options, plus the `account` that makes the request. */
  async sendRequest(method, path, { account, headers, ...options } = {}) {
    const response = await this.requestContext.fetch(`${API_URL}${path}`, {
      ...options,
      method,
      headers: { ...(account && { Authorization: `Bearer ${account.token}` }), ...headers },
      // Retries a request that reused a keep-alive connection just as the server closed it.
      maxRetries: 1,
    });
    await expect(response).toBeOK();
    return response.status() === 204 ? null : response.json();
  }

  createAccount({ displayName = 'Amaka Obi', role = 'student' } = {}) {
    return this.sendRequest('POST', '/dev/accounts', { data: { displayName, role } });
  }

  async getSignInCode(email) {
    const { items } = await this.sendRequest('GET', '/dev/emails', {
      params: { recipient: email },
    });
    return items[0].subject.match(/\d{6}/)[0];
  }

  async listMaterials(params) {
    return (await this.sendRequest('GET', '/materials', { params })).items;
  }

  /** Returns the detail of the first seeded material that matches `params` of `GET /materials`. */
  async findMaterial(params) {
    const [{ id }] = await this.listMaterials(params);
    return this.sendRequest('GET', `/materials/${id}`);
  }

  /** Returns a seeded past question that has an answer key and solutions. */
  findPastQuestion() {
    return this.findMaterial({
      course: 'CSC 201',
      type: 'past_question',
      sessionYear: '2023/2024',
    });
  }
}
