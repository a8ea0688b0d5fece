import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import backgroundFetch from './backgroundFetch';
import connectivity from './connectivity';
import datePicker from './datePicker';
import keyboard from './keyboard';
import keychain from './keychain';

export default {
  backgroundFetch,
  connectivity,
  createStorage: createAsyncStorage,
  datePicker,
  keyboard,
  keychain,
  SafeAreaProvider,
};
