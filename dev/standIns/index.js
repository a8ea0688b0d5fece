import connectivity from './connectivity';
import datePicker from './datePicker';
import keyboard from './keyboard';
import keychain from './keychain';
import { createSafeAreaProvider } from './safeArea';
import createStorage from './storage';

const isFramed = window.top !== window;

export default {
  connectivity,
  createStorage,
  datePicker,
  keyboard,
  keychain,
  SafeAreaProvider: createSafeAreaProvider(
    isFramed ? { top: 44, bottom: 16 } : {},
  ),
};
