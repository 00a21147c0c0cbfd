export function createFakeFetch() {
  return null;
}
