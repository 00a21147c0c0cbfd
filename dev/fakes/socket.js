export function createFakeSocketOpener() {
  return null;
}
