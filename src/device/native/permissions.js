import { Platform } from 'react-native';
import {
  check,
  checkLocationAccuracy,
  checkMultiple,
  checkNotifications,
  openSettings,
  PERMISSIONS,
  request,
  requestMultiple,
  requestNotifications,
  RESULTS,
} from 'react-native-permissions';

const { ANDROID, IOS } = PERMISSIONS;

const NATIVE_PERMISSIONS = Platform.select({
  android: { camera: ANDROID.CAMERA, microphone: ANDROID.RECORD_AUDIO },
  ios: {
    camera: IOS.CAMERA,
    microphone: IOS.MICROPHONE,
    location: IOS.LOCATION_WHEN_IN_USE,
  },
});

const CHECK_METHODS = {
  resolveOne: check,
  resolveMany: checkMultiple,
  resolveNotifications: checkNotifications,
};
const REQUEST_METHODS = {
  resolveOne: request,
  resolveMany: requestMultiple,
  resolveNotifications: () => requestNotifications(['alert', 'sound', 'badge']),
};

// The library's DENIED means that the system can still show its prompt.
const STATUSES = {
  [RESULTS.GRANTED]: 'granted',
  [RESULTS.LIMITED]: 'granted',
  [RESULTS.DENIED]: 'undetermined',
};

const convertResult = result => STATUSES[result] ?? 'denied';

const resolveAndroidLocation = async methods => {
  const results = await methods.resolveMany([
    ANDROID.ACCESS_FINE_LOCATION,
    ANDROID.ACCESS_COARSE_LOCATION,
  ]);
  const fineStatus = convertResult(results[ANDROID.ACCESS_FINE_LOCATION]);
  const coarseStatus = convertResult(results[ANDROID.ACCESS_COARSE_LOCATION]);
  return fineStatus !== 'granted' && coarseStatus === 'granted'
    ? 'approximate'
    : fineStatus;
};

const resolveStatus = async (name, methods) => {
  if (name === 'notifications') {
    return convertResult((await methods.resolveNotifications()).status);
  }
  if (name === 'location' && Platform.OS === 'android') {
    return resolveAndroidLocation(methods);
  }

  const status = convertResult(
    await methods.resolveOne(NATIVE_PERMISSIONS[name]),
  );
  const isApproximate =
    name === 'location' &&
    status === 'granted' &&
    (await checkLocationAccuracy()) === 'reduced';
  return isApproximate ? 'approximate' : status;
};

/**
 * `name` is camera, microphone, location or notifications. A status is granted, denied,
 * approximate (location only) or undetermined (checkPermission only).
 */
export default {
  checkPermission: name => resolveStatus(name, CHECK_METHODS),
  requestPermission: async name => {
    const status = await resolveStatus(name, REQUEST_METHODS);
    return status === 'undetermined' ? 'denied' : status;
  },
  openSettings: () => openSettings('application'),
};
