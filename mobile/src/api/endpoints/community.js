export function createCommunityEndpoints() {
  return {};
}
