const MAX_RESEND_DELAY_SECONDS = 60;

/**
 * Requests a sign-in code, and resolves with the time from which it can be resent. A 429
 * within the resend delay counts as sent: the previous code may not be delivered yet.
 */
export async function requestSignInCode({ api }, email) {
  try {
    const { resendAfterSeconds } = await api.requestSignInCode(email);
    return Date.now() + resendAfterSeconds * 1000;
  } catch (error) {
    if (error.code === 'rate_limited' && error.retryAfterSeconds <= MAX_RESEND_DELAY_SECONDS) {
      return Date.now() + error.retryAfterSeconds * 1000;
    }
    throw error;
  }
}
