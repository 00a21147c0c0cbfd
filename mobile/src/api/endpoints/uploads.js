export function createUploadEndpoints() {
  return {};
}
