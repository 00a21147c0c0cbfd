import { getDocumentKey } from './documents';

/** Returns `path` with a query string of the parameters that have a value. */
export function buildHref(path, params) {
  const entries = Object.entries(params).filter(
    ([, value]) => value !== undefined && value !== null,
  );
  const query = entries.map(([name, value]) => `${name}=${encodeURIComponent(value)}`).join('&');
  return query ? `${path}?${query}` : path;
}

/** Without `page`, the reader opens at the last-read page. */
export function getReaderHref({ kind, id }, page) {
  return buildHref(`/reader/${kind}/${id}`, { page });
}

/** Without `bottomRef`, the bottom pane asks the student to choose a document. */
export function getSplitReaderHref(topRef, bottomRef) {
  return buildHref('/split-reader', {
    top: getDocumentKey(topRef),
    bottom: bottomRef && getDocumentKey(bottomRef),
  });
}

/** `option` is the preselected product: `key` or `subscription`. */
export function getPaywallHref(option, answerKeyId) {
  return buildHref('/paywall', { option, answerKeyId });
}

/** `queueKind` is the queue's tab, within which "Review next" continues. */
export function getReviewHref(itemId, queueKind) {
  return buildHref(`/moderation/${itemId}`, { kind: queueKind });
}
