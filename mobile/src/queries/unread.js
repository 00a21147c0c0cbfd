export function useUnreadCounts() {
  return { requestCount: 0, uploadCount: 0 };
}
