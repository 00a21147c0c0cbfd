export const LIBRARY_ERROR_TEXT = {};
