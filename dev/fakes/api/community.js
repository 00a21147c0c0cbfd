export const fakeCommunityEndpoints = {};
