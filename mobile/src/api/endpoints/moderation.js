import { encodePath } from '../encodePath';

/** @typedef {import('../schema').components['schemas']} Schemas */
/** @typedef {import('../schema').operations} Operations */

export function createModerationEndpoints(sendRequest) {
  function sendDecision(itemId, action, data) {
    return sendRequest('POST', encodePath`/moderation/${itemId}/${action}`, { data });
  }

  return {
    /**
     * @param {Operations['list_moderation_items']['parameters']['query']} params
     * @returns {Promise<Schemas['ModerationPage']>}
     */
    listModerationItems: (params) => sendRequest('GET', '/moderation', { params }),

    /** @returns {Promise<Schemas['ModerationItemDetail']>} */
    getModerationItem: (itemId) => sendRequest('GET', encodePath`/moderation/${itemId}`),

    /**
     * @param {Schemas['SubmissionUpdate']} data
     * @returns {Promise<Schemas['ModerationItemDetail']>}
     */
    updateSubmission: (itemId, data) =>
      sendRequest('PATCH', encodePath`/moderation/${itemId}`, { data }),

    approveSubmission: (itemId) => sendDecision(itemId, 'approve'),

    rejectSubmission: (itemId, reason) => sendDecision(itemId, 'reject', { reason }),

    /** Takes down a published submission or, given a report's id, the report's target. */
    takeDownItem: (itemId, reason) => sendDecision(itemId, 'take-down', { reason }),

    /** Resolves a report or a course suggestion without acting on it. */
    dismissTicket: (itemId) => sendDecision(itemId, 'dismiss'),

    /**
     * @param {Schemas['CourseCreate']} data
     * @returns {Promise<Schemas['CourseSummary']>}
     */
    addSuggestedCourse: (itemId, data) => sendDecision(itemId, 'add-course', data),

    /** @returns {Promise<Schemas['Page_ModeratedUserResponse_']>} */
    listSuspendedUsers: (cursor) =>
      sendRequest('GET', '/moderation/suspensions', { params: { cursor } }),

    reinstateUser: (userId) => sendRequest('DELETE', encodePath`/moderation/suspensions/${userId}`),
  };
}
