/** A failure with a stable `code`, from the server (which adds `status`) or from the device. */
export class AppError extends Error {
  constructor(code, message, { status, retryAfterSeconds, cause } = {}) {
    super(message, { cause });
    this.name = 'AppError';
    this.code = code;
    this.status = status;
    this.retryAfterSeconds = retryAfterSeconds;
  }
}

/** True when no response arrived. A phone whose data has run out fails this way too. */
export function isConnectionError(error) {
  return error?.code === 'network_error' || error?.code === 'timeout';
}

/** True when the server gave no answer about the request, so a retry may succeed. */
export function isTransientError(error) {
  return isConnectionError(error) || error?.status >= 500;
}

export function isLimitError(error) {
  return error?.code === 'open_limit_reached' || error?.code === 'download_limit_reached';
}
