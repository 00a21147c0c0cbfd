export function createModerationEndpoints() {
  return {};
}
