import { encodePath } from '../encodePath';

/** @typedef {import('../schema').components['schemas']} Schemas */
/** @typedef {import('../schema').operations} Operations */

export function createCommunityEndpoints(sendRequest) {
  function createPost(url, data, idempotencyKey) {
    return sendRequest('POST', url, { data, headers: { 'Idempotency-Key': idempotencyKey } });
  }

  return {
    /**
     * @param {Operations['list_requests']['parameters']['query']} params
     * @returns {Promise<Schemas['RequestPage']>}
     */
    listRequests: (params, signal) => sendRequest('GET', '/requests', { params, signal }),

    /**
     * @param {Schemas['RequestCreate']} data
     * @returns {Promise<Schemas['RequestResponse']>}
     */
    createRequest: (data, idempotencyKey) => createPost('/requests', data, idempotencyKey),

    /** @returns {Promise<Schemas['RequestDetailResponse']>} */
    getRequest: (requestId) => sendRequest('GET', encodePath`/requests/${requestId}`),

    /** @returns {Promise<Schemas['RequestDetailResponse']>} */
    fulfilRequest: (requestId) => sendRequest('POST', encodePath`/requests/${requestId}/fulfil`),

    /** @returns {Promise<Schemas['RequestDetailResponse']>} */
    closeRequest: (requestId) => sendRequest('POST', encodePath`/requests/${requestId}/close`),

    markThreadSeen: (requestId) => sendRequest('POST', encodePath`/requests/${requestId}/seen`),

    /** @returns {Promise<Schemas['Page_ReplyResponse_']>} */
    listReplies: (requestId, cursor) =>
      sendRequest('GET', encodePath`/requests/${requestId}/replies`, { params: { cursor } }),

    /**
     * @param {Schemas['ReplyCreate']} data
     * @returns {Promise<Schemas['ReplyResponse']>}
     */
    createReply: (requestId, data, idempotencyKey) =>
      createPost(encodePath`/requests/${requestId}/replies`, data, idempotencyKey),

    /** @returns {Promise<Schemas['UnreadCounts']>} */
    getUnreadCounts: () => sendRequest('GET', '/me/unread'),

    /**
     * @param {Schemas['ReportCreate']} data
     * @returns {Promise<Schemas['ReportResponse']>}
     */
    createReport: (data) => sendRequest('POST', '/reports', { data }),

    /** @returns {Promise<Schemas['Page_BlockResponse_']>} */
    listBlocks: (cursor) => sendRequest('GET', '/me/blocks', { params: { cursor } }),

    blockUser: (userId) => sendRequest('PUT', encodePath`/me/blocks/${userId}`),

    unblockUser: (userId) => sendRequest('DELETE', encodePath`/me/blocks/${userId}`),
  };
}
