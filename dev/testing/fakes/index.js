import keyboard from '../../standIns/keyboard';
import { createSafeAreaProvider } from '../../standIns/safeArea';
import { createFakeConnectivity } from './connectivity';
import { createFakeKeychain } from './keychain';
import { createFakeStorage } from './storage';

export const createFakeDevice = () => {
  const storage = createFakeStorage();

  return {
    connectivity: createFakeConnectivity(),
    createStorage: storage.createStorage,
    datePicker: { openDialog: jest.fn() },
    keyboard,
    keychain: createFakeKeychain(),
    SafeAreaProvider: createSafeAreaProvider({}),
    storage,
  };
};
