import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { getSimulation } from './simulation';

/** The library's own IndexedDB storage, with a disk that the panel can fill. */
const createStorage = name => {
  const storage = createAsyncStorage(name);

  return {
    getItem: key => storage.getItem(key),
    getMany: keys => storage.getMany(keys),
    getAllKeys: () => storage.getAllKeys(),
    removeMany: keys => storage.removeMany(keys),
    setMany: async entries => {
      if (getSimulation().isDiskFull) {
        throw new Error('simulated full disk');
      }
      await storage.setMany(entries);
    },
  };
};

export default createStorage;
