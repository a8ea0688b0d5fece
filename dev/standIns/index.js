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
import { createSafeAreaProvider } from './safeArea';
import scanner from './scanner';
import sharing from './sharing';
import createStorage from './storage';
import videoPlayer from './videoPlayer';
import viewCapture from './viewCapture';

const isFramed = window.top !== window;

export default {
  connectivity,
  createStorage,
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
  SafeAreaProvider: createSafeAreaProvider(
    isFramed ? { top: 44, bottom: 16 } : {},
  ),
};
