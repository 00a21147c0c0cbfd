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

/** True when no response arrived. An exhausted data plan causes the same errors. */
export function isConnectionError(error) {
  return error?.code === 'network_error' || error?.code === 'timeout';
}

/** True for a connection error or a 5xx, after which a retry may succeed. */
export function isTransientError(error) {
  return isConnectionError(error) || error?.status >= 500;
}

export function isLimitError(error) {
  return error?.code === 'open_limit_reached' || error?.code === 'download_limit_reached';
}
