export const UPLOAD_ERROR_TEXT = {};
