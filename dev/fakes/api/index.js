import {
  buildAnswerKey,
  buildCourse,
  buildMaterial,
  buildPage,
  buildSolution,
  buildUsage,
  buildUser,
} from '../fixtures';
import { fakeBillingEndpoints } from './billing';
import { fakeCommunityEndpoints } from './community';
import { fakeModerationEndpoints } from './moderation';
import { fakeUploadEndpoints } from './uploads';

const fakeCatalogueEndpoints = {
  getUniversity: async () => ({
    name: 'Zuma Valley University',
    formerName: 'Federal University, Zuma',
    aliases: ['ZVU'],
    partnerCentreName: 'Centre for Entrepreneurship and Mentorship',
    supportEmail: 'support@pastwise.example',
  }),
  listFaculties: async () => {
    const department = { id: 'department-1', name: 'Computer Science', facultyId: 'faculty-1' };
    const faculty = { id: 'faculty-1', name: 'Science', departments: [department] };
    return buildPage([faculty], { levels: [100, 200, 300, 400, 500] });
  },
  listCourses: async () => buildPage([buildCourse()]),
  getCourse: async (id) => buildCourse({ id, materials: [buildMaterial()], solutions: [] }),
  listMaterials: async () => buildPage([buildMaterial()], { matchedCourse: null }),
  getMaterial: async (id) => buildMaterial({ id }),
  getSolution: async (id) => buildSolution({ id }),
  getAnswerKey: async (id) => buildAnswerKey({ id }),
};

const fakeUsageEndpoints = {
  getUsage: async () => buildUsage(),
  recordOpen: async () => buildUsage(),
  recordDownload: async () => buildUsage(),
  listTrendingMaterials: async () => buildPage([]),
};

const fakeAccountEndpoints = {
  requestSignInCode: async () => ({ resendAfterSeconds: 60 }),
  verifySignInCode: async () => ({ token: 'token-1', user: buildUser() }),
  revokeToken: async () => {},
  getProfile: async () => buildUser(),
  updateProfile: async (changes) => buildUser(changes),
  exportAccountData: async () => ({ user: buildUser() }),
  deleteAccount: async () => {},
  getLegalDocument: async () => ({
    title: 'Privacy notice',
    version: '2027-01-08',
    sections: [{ heading: 'Who we are', paragraphs: ['Pastwise Learning Ltd runs Pastwise.'] }],
  }),
};

/** An API client that answers with fixtures. It holds none of the server's rules. */
export function createFakeApiClient({ baseUrl, getHeaders }) {
  return {
    getFileUrl: (fileKey) => `${baseUrl}/files/${fileKey}`,
    getEventsUrl: () => `${baseUrl}/events`,
    getHeaders,
    ...fakeAccountEndpoints,
    ...fakeBillingEndpoints,
    ...fakeCatalogueEndpoints,
    ...fakeCommunityEndpoints,
    ...fakeModerationEndpoints,
    ...fakeUploadEndpoints,
    ...fakeUsageEndpoints,
  };
}
