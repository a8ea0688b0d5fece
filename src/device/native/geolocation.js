import Geolocation from '@react-native-community/geolocation';
import { Linking } from 'react-native';

// On a phone without Play services, the library keeps Android's own location manager.
Geolocation.setRNConfiguration({
  skipPermissionRequests: true,
  authorizationLevel: 'whenInUse',
  enableBackgroundLocationUpdates: false,
  locationProvider: 'playServices',
});

const WATCH_OPTIONS = {
  enableHighAccuracy: true,
  distanceFilter: 0,
  maximumAge: 0,
  interval: 1000,
  fastestInterval: 1000,
};

// The library has one error code for "no signal yet" and "switched off". Only the messages differ.
const SERVICE_DISABLED_MESSAGES = [
  'No location provider available.',
  'Location not available (FusedLocationProvider/settings).',
];

const watchers = new Set();
let watchId = null;
let isServiceDisabled = false;

const reportPosition = ({ coords, timestamp, mocked }) => {
  // iOS marks an invalid coordinate with a negative accuracy.
  if (coords.accuracy < 0) {
    return;
  }
  const fix = {
    lat: coords.latitude,
    lng: coords.longitude,
    accuracyMeters: coords.accuracy,
    timestamp,
    isMocked: Boolean(mocked),
  };
  watchers.forEach(watcher => watcher.onFix(fix));
};

const reportError = error => {
  if (SERVICE_DISABLED_MESSAGES.includes(error.message)) {
    isServiceDisabled = true;
    watchers.forEach(watcher => watcher.onServiceDisabled());
  }
};

// All watchers share one watch, because the library gives overlapping watches the same id.
const restartWatch = () => {
  isServiceDisabled = false;
  Geolocation.clearWatch(watchId);
  watchId = Geolocation.watchPosition(
    reportPosition,
    reportError,
    WATCH_OPTIONS,
  );
};

export default {
  /**
   * `watcher` has `onFix({ lat, lng, accuracyMeters, timestamp, isMocked })` and
   * `onServiceDisabled()`. Returns the function that stops the watch.
   */
  watchPosition: watcher => {
    watchers.add(watcher);
    // Android starts a watch asynchronously, and one that is cleared before then keeps the GPS
    // on for good. So only a watch that failed to start is restarted.
    if (watchers.size === 1 || isServiceDisabled) {
      restartWatch();
    }

    return () => {
      watchers.delete(watcher);
      if (watchers.size === 0) {
        Geolocation.clearWatch(watchId);
      }
    };
  },

  /** Only Android reports a disabled service. iOS reports it as a denied permission. */
  openServiceSettings: () =>
    Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS'),
};
