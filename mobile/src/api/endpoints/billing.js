export function createBillingEndpoints() {
  return {};
}
