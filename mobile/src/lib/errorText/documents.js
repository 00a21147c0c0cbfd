export const DOCUMENT_ERROR_TEXT = {};
