import { AppError } from '../lib/errors';
import { selectCurrentUser } from '../stores/session';

export function getCurrentUserId(stores) {
  return selectCurrentUser(stores.session.getState())?.id ?? null;
}

function checkCurrentUser(stores, userId) {
  if (userId === null || getCurrentUserId(stores) !== userId) {
    throw new AppError('sign_in_required', `userId ${userId} is not the signed-in user`);
  }
}

/** Resolves like `sendRequest()`, but rejects unless `userId` is signed in before and after it. */
export async function sendRequestAsUser(stores, userId, sendRequest) {
  checkCurrentUser(stores, userId);
  const response = await sendRequest();
  checkCurrentUser(stores, userId);
  return response;
}
