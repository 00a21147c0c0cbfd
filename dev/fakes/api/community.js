import { buildCourse, buildPage } from '../fixtures';

export function buildRequest(fields) {
  return {
    id: 'request-1',
    authorId: 'user-4',
    authorName: 'Ifeanyi Eze',
    body: 'Does anyone have the first semester paper?',
    createdAt: '2027-01-08T17:40:00Z',
    courseCode: 'CSC 201',
    course: buildCourse(),
    type: 'past_question',
    year: '2022/2023',
    state: 'open',
    replyCount: 0,
    solutionCount: 0,
    isUnread: false,
    solutions: [],
    canFulfil: false,
    ...fields,
  };
}

export function buildRequestPage(requests, fields) {
  return buildPage(requests, { openRequestCount: 0, openRequestLimit: 5, ...fields });
}

export function buildReply(fields) {
  return {
    id: 'reply-1',
    authorId: 'user-2',
    authorName: 'Tunde Bakare',
    body: 'I will check my file this evening.',
    createdAt: '2027-01-08T17:50:00Z',
    requestId: 'request-1',
    materialId: fields?.material?.id ?? null,
    material: null,
    ...fields,
  };
}

export function buildReport(fields) {
  return {
    id: 'report-1',
    state: 'open',
    createdAt: '2027-01-08T12:00:00Z',
    targetType: 'material',
    targetId: 'material-1',
    reason: 'Wrong course, type or session',
    reporterId: 'user-5',
    reporterName: 'Ngozi Nwosu',
    ...fields,
  };
}

export const fakeCommunityEndpoints = {
  listRequests: async () => buildRequestPage([buildRequest()]),
  createRequest: async (content) => buildRequest(content),
  getRequest: async (id) => buildRequest({ id }),
  fulfilRequest: async (id) => buildRequest({ id, state: 'fulfilled' }),
  closeRequest: async (id) => buildRequest({ id, state: 'closed' }),
  markThreadSeen: async () => {},
  listReplies: async () => buildPage([]),
  createReply: async (requestId, content) => buildReply({ requestId, ...content }),
  getUnreadCounts: async () => ({ requestCount: 0, uploadCount: 0 }),
  createReport: async (content) => buildReport(content),
  listBlocks: async () => buildPage([]),
  blockUser: async () => {},
  unblockUser: async () => {},
};
