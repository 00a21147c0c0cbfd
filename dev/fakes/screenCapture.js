export function createFakeScreenCapture() {
  return {};
}
