/** A key-value store in memory. `before` can delay or fail any call. */
export function createMemoryStore(entries = {}) {
  const store = {
    entries: new Map(Object.entries(entries)),
    before: async () => {},
    async get(key) {
      await store.before('get', key)
      return store.entries.get(key) ?? null
    },
    async set(key, text) {
      await store.before('set', key)
      store.entries.set(key, text)
    },
    async remove(key) {
      await store.before('remove', key)
      store.entries.delete(key)
    },
  }
  return store
}
