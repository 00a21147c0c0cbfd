import { MAX_DISPLAY_NAME_LENGTH } from '../formLimits';

export const ACCOUNT_ERROR_TEXT = {
  invalid_email: 'Enter a full email address, such as name@gmail.com.',
  invalid_code: "That code isn't right. Check the email and try again.",
  code_expired: 'That code has expired. Ask for a new one.',
  too_many_attempts: 'Too many wrong tries. Ask for a new code.',
  email_unavailable: "We couldn't send the email. Try again in a moment.",
  invalid_display_name: `Use a name with at least 2 letters and at most ${MAX_DISPLAY_NAME_LENGTH} characters.`,
  reserved_display_name: "That name can't be used. Choose another.",
  unknown_faculty: 'That faculty is no longer listed. Choose another.',
  invalid_token: 'Sign in again to continue.',
  sign_in_required: 'Sign in to continue.',
  profile_incomplete: 'Choose a name and accept the terms first.',
  account_suspended:
    "This account is suspended, so it can't post. Contact support from your profile.",
  moderator_required: 'Only moderators can do this.',
  open_limit_reached: "You've used today's free reads. More at midnight.",
  download_limit_reached: "You've used today's free downloads. More at midnight.",
};
