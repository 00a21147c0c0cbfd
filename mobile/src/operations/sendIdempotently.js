/**
 * Calls `sendRequest(idempotencyKey)`. The key is saved as `draftName` until the request succeeds,
 * so a retry of the same `content` reuses it, also after a restart.
 */
export async function sendIdempotently({ services, stores }, draftName, content, sendRequest) {
  const { draftsByName, saveDraft, removeDraft } = stores.drafts.getState();
  const contentJson = JSON.stringify(content);
  const lastAttempt = draftsByName[draftName];
  const idempotencyKey =
    lastAttempt?.contentJson === contentJson ? lastAttempt.idempotencyKey : services.createUuid();
  saveDraft(draftName, { contentJson, idempotencyKey });
  try {
    const response = await sendRequest(idempotencyKey);
    removeDraft(draftName);
    return response;
  } catch (error) {
    if (error.code === 'idempotency_key_reused') {
      removeDraft(draftName);
    }
    throw error;
  }
}
