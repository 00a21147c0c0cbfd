export function useLiveEvents() {
  return null;
}
