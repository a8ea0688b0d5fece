import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import appearance from './appearance';
import backgroundFetch from './backgroundFetch';
import camera from './camera';
import clipboard from './clipboard';
import connectivity from './connectivity';
import datePicker from './datePicker';
import documentPicker from './documentPicker';
import files from './files';
import gallery from './gallery';
import geolocation from './geolocation';
import images from './images';
import keyboard from './keyboard';
import keychain from './keychain';
import map from './map';
import notifications from './notifications';
import passkeys from './passkeys';
import pdf from './pdf';
import permissions from './permissions';
import pushChannel from './pushChannel';
import scanner from './scanner';
import sharing from './sharing';
import videoPlayer from './videoPlayer';
import viewCapture from './viewCapture';

export default {
  appearance,
  backgroundFetch,
  connectivity,
  createStorage: createAsyncStorage,
  datePicker,
  keyboard,
  keychain,
  camera,
  clipboard,
  documentPicker,
  files,
  gallery,
  geolocation,
  images,
  map,
  notifications,
  passkeys,
  pdf,
  pushChannel,
  scanner,
  sharing,
  videoPlayer,
  viewCapture,
  permissions,
  SafeAreaProvider,
};
