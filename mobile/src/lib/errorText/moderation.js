export const MODERATION_ERROR_TEXT = {};
