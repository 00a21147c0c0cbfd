export const COMMUNITY_ERROR_TEXT = {};
