export function createFakeScreenCapture() {
  const activeTags = new Set();
  return {
    preventCapture: async (tag) => void activeTags.add(tag),
    allowCapture: async (tag) => void activeTags.delete(tag),
    getIsBlocked: () => activeTags.size > 0,
  };
}
