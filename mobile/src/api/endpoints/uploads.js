/** @typedef {import('../schema').components['schemas']} Schemas */

/**
 * `fileParts` come from the `pickers` service. Only `signal` ends a request that stalls.
 * @typedef {object} UploadRequest
 * @property {object} fields
 * @property {object[]} fileParts
 * @property {string} idempotencyKey
 * @property {AbortSignal} signal
 * @property {(progress: {sentBytes: number, totalBytes: number}) => void} onProgress
 */

function buildFormData(fields, fileParts) {
  const formData = new FormData();
  for (const [name, value] of Object.entries(fields)) {
    if (value !== undefined) {
      formData.append(name, String(value));
    }
  }
  for (const filePart of fileParts) {
    formData.append('files', filePart);
  }
  return formData;
}

export function createUploadEndpoints(sendRequest) {
  // axios sends FormData without a Content-Type, and the platform adds one with its own boundary.
  function postForm(url, { fields, fileParts, idempotencyKey, signal, onProgress }) {
    return sendRequest('POST', url, {
      data: buildFormData(fields, fileParts),
      headers: { 'Idempotency-Key': idempotencyKey },
      timeout: 0,
      signal,
      onUploadProgress: ({ loaded, total }) => onProgress({ sentBytes: loaded, totalBytes: total }),
    });
  }

  return {
    /** @type {(request: UploadRequest) => Promise<Schemas['MaterialResponse']>} */
    uploadMaterial: (request) => postForm('/uploads', request),

    /** @type {(request: UploadRequest) => Promise<Schemas['SolutionResponse']>} */
    uploadSolution: (request) => postForm('/solutions', request),

    /** @type {(request: UploadRequest) => Promise<Schemas['AnswerKeyResponse']>} */
    uploadAnswerKey: (request) => postForm('/answer-keys', request),

    /** @returns {Promise<Schemas['Page_UploadSummary_']>} */
    listMyUploads: (params, signal) => sendRequest('GET', '/me/uploads', { params, signal }),

    markUploadsSeen: () => sendRequest('POST', '/me/uploads/seen'),

    /**
     * @param {Schemas['CourseSuggestionCreate']} data
     * @returns {Promise<Schemas['CourseSuggestionResponse']>}
     */
    suggestCourse: (data) => sendRequest('POST', '/course-suggestions', { data }),
  };
}
