import { buildCourse, buildMaterial, buildPage } from '../fixtures';

export function buildModerationItem(fields) {
  return {
    id: 'material-1',
    kind: 'material',
    createdAt: '2027-01-08T12:00:00Z',
    material: null,
    solution: null,
    answerKey: null,
    isReplacement: false,
    report: null,
    post: null,
    user: null,
    courseSuggestion: null,
    existingMaterials: [],
    requestId: null,
    recentPosts: [],
    decisions: [],
    ...fields,
  };
}

export function buildPendingUploadItem(fields) {
  return buildModerationItem({ material: buildMaterial({ status: 'pending' }), ...fields });
}

export function buildModerationPage(items, counts) {
  return buildPage(items, {
    counts: { material: 0, solution: 0, answerKey: 0, report: 0, courseSuggestion: 0, ...counts },
  });
}

export const fakeModerationEndpoints = {
  listModerationItems: async () => buildModerationPage([buildPendingUploadItem()], { material: 1 }),
  getModerationItem: async () => buildPendingUploadItem(),
  updateSubmission: async () => buildPendingUploadItem(),
  approveSubmission: async () => {},
  rejectSubmission: async () => {},
  takeDownItem: async () => {},
  dismissTicket: async () => {},
  addSuggestedCourse: async (itemId, course) => buildCourse(course),
  listSuspendedUsers: async () => buildPage([]),
  reinstateUser: async () => {},
};
