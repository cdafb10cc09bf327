/** An in-memory AsyncStorage. `entries` is its content. */
export function createMemoryStorage() {
  const entries = new Map();
  return {
    entries,
    getAllKeys: async () => [...entries.keys()],
    getItem: async (key) => entries.get(key) ?? null,
    setItem: async (key, value) => entries.set(key, value),
    setMany: async (values) =>
      Object.entries(values).forEach(([key, value]) => entries.set(key, value)),
    removeItem: async (key) => entries.delete(key),
    removeMany: async (keys) => keys.forEach((key) => entries.delete(key)),
  };
}
