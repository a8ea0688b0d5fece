/** In-memory AsyncStorage databases. While `isFull` is true, writes fail. */
export const createFakeStorage = () => {
  const databases = new Map();

  const requireFreeSpace = () => {
    if (fake.isFull) {
      throw new Error('database or disk is full');
    }
  };

  const fake = {
    isFull: false,

    /** The Map of stored strings behind a database. */
    getEntries: name => {
      if (!databases.has(name)) {
        databases.set(name, new Map());
      }
      return databases.get(name);
    },

    createStorage: name => {
      const entries = fake.getEntries(name);
      return {
        getItem: async key => entries.get(key) ?? null,
        getMany: async keys =>
          Object.fromEntries(keys.map(key => [key, entries.get(key) ?? null])),
        getAllKeys: async () => [...entries.keys()],
        removeMany: async keys => {
          // SQLite needs space for its journal even to remove a row.
          requireFreeSpace();
          keys.forEach(key => entries.delete(key));
        },
        setMany: async texts => {
          requireFreeSpace();
          Object.entries(texts).forEach(([key, text]) =>
            entries.set(key, text),
          );
        },
      };
    },
  };
  return fake;
};
