export function usePendingCapture() {
  return null;
}
