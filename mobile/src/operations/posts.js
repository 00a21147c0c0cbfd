import { sendIdempotently } from './sendIdempotently';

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
