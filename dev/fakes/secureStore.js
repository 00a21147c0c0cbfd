export function createFakeSecureStore() {
  const valuesByKey = new Map();
  return {
    getItem: async (key) => valuesByKey.get(key) ?? null,
    setItem: async (key, value) => void valuesByKey.set(key, value),
    deleteItem: async (key) => void valuesByKey.delete(key),
  };
}
