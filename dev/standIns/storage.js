import {
  createStore,
  delMany,
  get,
  keys as getAllKeys,
  promisifyRequest,
  setMany,
} from 'idb-keyval';
import { getSimulation } from './simulation';

/** One range query, as on a phone. AsyncStorage's own web build sends a request per key. */
const readMany = async (objectStore, keys) => {
  if (keys.length === 0) {
    return {};
  }

  const sortedKeys = keys.toSorted();
  const range = IDBKeyRange.bound(sortedKeys[0], sortedKeys.at(-1));
  const [storedKeys, texts] = await Promise.all([
    promisifyRequest(objectStore.getAllKeys(range)),
    promisifyRequest(objectStore.getAll(range)),
  ]);

  const textsByKey = new Map(
    storedKeys.map((key, index) => [key, texts[index]]),
  );
  return Object.fromEntries(
    keys.map(key => [key, textsByKey.get(key) ?? null]),
  );
};

/** AsyncStorage's interface on IndexedDB, with a disk that the panel can fill. */
const createStorage = name => {
  const store = createStore(name, 'entries');

  return {
    getItem: async key => (await get(key, store)) ?? null,
    getMany: keys =>
      store('readonly', objectStore => readMany(objectStore, keys)),
    getAllKeys: () => getAllKeys(store),
    removeMany: keys => delMany(keys, store),
    setMany: async entries => {
      if (getSimulation().isDiskFull) {
        throw new Error('simulated full disk');
      }
      await setMany(Object.entries(entries), store);
    },
  };
};

export default createStorage;
