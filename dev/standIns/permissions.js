import { getSimulation, updateSimulation } from './simulation';

export const PERMISSION_NAMES = [
  'camera',
  'microphone',
  'location',
  'notifications',
];

export const getPermissionKey = name => `${name}Permission`;

const getStatus = async name =>
  getSimulation()[getPermissionKey(name)] ?? 'granted';

export default {
  checkPermission: getStatus,
  requestPermission: getStatus,
  /** Simulates a user who allows everything in the system settings and returns to the app. */
  openSettings: async () => {
    updateSimulation(
      Object.fromEntries(
        PERMISSION_NAMES.map(name => [getPermissionKey(name), 'granted']),
      ),
    );
    document.dispatchEvent(new Event('visibilitychange'));
  },
};
