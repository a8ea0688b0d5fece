import keyboard from '../../standIns/keyboard';
import { createSafeAreaProvider } from '../../standIns/safeArea';
import { createFakeCamera } from './camera';
import { createFakeClipboard } from './clipboard';
import { createFakeConnectivity } from './connectivity';
import { createFakeDocumentPicker } from './documentPicker';
import { createFakeFiles } from './files';
import { createFakeGallery } from './gallery';
import { createFakeGeolocation } from './geolocation';
import { createFakeImages } from './images';
import { createFakeKeychain } from './keychain';
import { createFakeMap } from './map';
import { createFakeNotifications } from './notifications';
import { createFakePasskeys } from './passkeys';
import { createFakePdf } from './pdf';
import { createFakePermissions } from './permissions';
import { createFakePushChannel } from './pushChannel';
import { createFakeScanner } from './scanner';
import { createFakeSharing } from './sharing';
import { createFakeStorage } from './storage';
import { createFakeVideoPlayer } from './videoPlayer';
import { createFakeViewCapture } from './viewCapture';

export const createFakeDevice = api => {
  const files = createFakeFiles(api);
  const storage = createFakeStorage();

  return {
    connectivity: createFakeConnectivity(),
    createStorage: storage.createStorage,
    datePicker: { openDialog: jest.fn() },
    keyboard,
    keychain: createFakeKeychain(),
    camera: createFakeCamera(files),
    clipboard: createFakeClipboard(),
    documentPicker: createFakeDocumentPicker(files),
    files,
    gallery: createFakeGallery(files),
    geolocation: createFakeGeolocation(),
    images: createFakeImages(files),
    map: createFakeMap(),
    notifications: createFakeNotifications(),
    passkeys: createFakePasskeys(),
    pdf: createFakePdf(files),
    pushChannel: createFakePushChannel(),
    scanner: createFakeScanner(),
    sharing: createFakeSharing(),
    videoPlayer: createFakeVideoPlayer(files),
    viewCapture: createFakeViewCapture(files),
    permissions: createFakePermissions(),
    SafeAreaProvider: createSafeAreaProvider({}),
    storage,
  };
};
