import { AppError } from './errors';

function createCancelledError() {
  return new AppError('cancelled', 'signal was aborted');
}

export function throwIfAborted(signal) {
  if (signal.aborted) {
    throw createCancelledError();
  }
}

/** Settles like `promise`, or rejects with `cancelled` as soon as `signal` aborts. */
export function rejectOnAbort(promise, signal) {
  return new Promise((resolve, reject) => {
    const handleAbort = () => reject(createCancelledError());
    if (signal.aborted) {
      handleAbort();
    }
    signal.addEventListener('abort', handleAbort);
    promise.then(resolve, reject).then(() => signal.removeEventListener('abort', handleAbort));
  });
}

/** Settles like `promise`, or rejects with `timeout` after `timeoutMs`. */
export function rejectOnTimeout(promise, timeoutMs) {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new AppError('timeout', `no result within timeoutMs ${timeoutMs}`)),
      timeoutMs,
    );
    promise.then(resolve, reject).then(() => clearTimeout(timer));
  });
}
