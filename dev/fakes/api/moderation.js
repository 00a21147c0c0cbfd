export const fakeModerationEndpoints = {};
