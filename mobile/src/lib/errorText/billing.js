export const BILLING_ERROR_TEXT = {};
