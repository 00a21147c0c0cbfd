import { buildAnswerKey, buildMaterial, buildPage, buildSolution } from '../fixtures';

export function buildUpload(fields) {
  return {
    ...buildMaterial({ status: 'pending' }),
    kind: 'material',
    isTakenDown: false,
    materialId: 'material-1',
    requestId: null,
    ...fields,
  };
}

export const fakeUploadEndpoints = {
  uploadMaterial: async () => buildMaterial({ status: 'pending' }),
  uploadSolution: async () => buildSolution({ status: 'pending' }),
  uploadAnswerKey: async () => buildAnswerKey({ status: 'pending' }),
  listMyUploads: async () => buildPage([]),
  markUploadsSeen: async () => {},
  suggestCourse: async ({ courseCode, title }) => ({
    id: 'suggestion-1',
    state: 'open',
    createdAt: '2027-01-08T09:00:00Z',
    courseCode,
    title,
  }),
};
