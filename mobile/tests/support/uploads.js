import { AppError } from '../../src/lib/errors';

/** An upload endpoint that never answers, and rejects like the API client once it is aborted. */
export function stallUpload({ signal }) {
  return new Promise((_resolve, reject) => {
    signal.addEventListener('abort', () => reject(new AppError('cancelled', 'request aborted')));
  });
}
