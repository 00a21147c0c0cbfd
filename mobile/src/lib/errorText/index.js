import { ACCOUNT_ERROR_TEXT } from './accounts';
import { BILLING_ERROR_TEXT } from './billing';
import { COMMUNITY_ERROR_TEXT } from './community';
import { DOCUMENT_ERROR_TEXT } from './documents';
import { GENERAL_ERROR_TEXT } from './general';
import { LIBRARY_ERROR_TEXT } from './library';
import { MODERATION_ERROR_TEXT } from './moderation';
import { UPLOAD_ERROR_TEXT } from './uploads';

const TEXT_BY_ERROR_CODE = {
  ...GENERAL_ERROR_TEXT,
  ...ACCOUNT_ERROR_TEXT,
  ...DOCUMENT_ERROR_TEXT,
  ...LIBRARY_ERROR_TEXT,
  ...UPLOAD_ERROR_TEXT,
  ...COMMUNITY_ERROR_TEXT,
  ...MODERATION_ERROR_TEXT,
  ...BILLING_ERROR_TEXT,
};

/** Returns what a student reads about `error`, or null when there is no error. */
export function getErrorText(error) {
  if (!error) {
    return null;
  }
  const fallbackText =
    error.status >= 500
      ? 'Pastwise is having trouble right now. Try again in a moment.'
      : 'Something went wrong. Try again.';
  return TEXT_BY_ERROR_CODE[error.code] ?? fallbackText;
}
