/** A template tag that percent-encodes its values, which can come from a deep link. */
export function encodePath(strings, ...values) {
  return String.raw(strings, ...values.map(encodeURIComponent));
}
