export function useEntitlementSync() {
  return null;
}
