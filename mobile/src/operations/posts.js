/**
 * Calls `sendPost(idempotencyKey)`. The key is saved with the drafts until the post succeeds, so a
 * retry of the same `content` reuses it, also after a restart.
 */
async function sendIdempotently({ services, stores }, draftName, content, sendPost) {
  const { draftsByName, saveDraft, removeDraft } = stores.drafts.getState();
  const contentJson = JSON.stringify(content);
  const lastAttempt = draftsByName[draftName];
  const idempotencyKey =
    lastAttempt?.contentJson === contentJson ? lastAttempt.idempotencyKey : services.createUuid();
  saveDraft(draftName, { contentJson, idempotencyKey });
  try {
    const post = await sendPost(idempotencyKey);
    removeDraft(draftName);
    return post;
  } catch (error) {
    if (error.code === 'idempotency_key_reused') {
      removeDraft(draftName);
    }
    throw error;
  }
}

export function postRequest(dependencies, content) {
  return sendIdempotently(dependencies, 'requestAttempt', content, (idempotencyKey) =>
    dependencies.api.createRequest(content, idempotencyKey),
  );
}

export function postReply(dependencies, requestId, content) {
  return sendIdempotently(dependencies, `replyAttempt:${requestId}`, content, (idempotencyKey) =>
    dependencies.api.createReply(requestId, content, idempotencyKey),
  );
}
