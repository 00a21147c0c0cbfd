// The server enforces the same limits.

export const MAX_COURSE_CODE_LENGTH = 40;
export const MAX_DISPLAY_NAME_LENGTH = 60;
export const MAX_PRICE_NAIRA = 1_000_000;
export const MAX_REASON_LENGTH = 500;
export const MAX_REPLY_BODY_LENGTH = 1000;
export const MAX_REQUEST_BODY_LENGTH = 500;
export const MAX_TITLE_LENGTH = 200;
