import { useEffect, useState } from 'react';
import { useDevice } from '../device/DeviceContext';
import {
  convertFixToPosition,
  createFreshnessCheck,
} from '../domain/location/fixes';
import useIsInForeground from './useIsInForeground';

const POSITION_LIFETIME_MS = 60000;
const INITIAL_STATE = { position: null, isServiceDisabled: false };

export const isLocationPermitted = status =>
  status === 'granted' || status === 'approximate';

/**
 * Runs the GPS while `isEnabled`, the app is in the foreground and location is already
 * permitted. It never shows the permission prompt. `position` is the latest fresh fix,
 * `{ lat, lng, accuracyMeters, capturedAt, isMocked }`, or null.
 */
const usePositionWatch = isEnabled => {
  const { geolocation, permissions } = useDevice();
  const isInForeground = useIsInForeground();
  const [state, setState] = useState(INITIAL_STATE);
  const [restartCount, setRestartCount] = useState(0);

  useEffect(() => {
    if (!isEnabled || !isInForeground) {
      return undefined;
    }
    const isFreshFix = createFreshnessCheck();
    let isCancelled = false;
    let stopWatch;
    let expiryTimeout;

    const onFix = fix => {
      const now = Date.now();
      if (isFreshFix(fix, now)) {
        setState({
          ...INITIAL_STATE,
          position: convertFixToPosition(fix, now),
        });
        clearTimeout(expiryTimeout);
        expiryTimeout = setTimeout(
          () => setState(INITIAL_STATE),
          POSITION_LIFETIME_MS,
        );
      }
    };
    const onServiceDisabled = () =>
      setState({ position: null, isServiceDisabled: true });

    permissions.checkPermission('location').then(status => {
      if (!isCancelled && isLocationPermitted(status)) {
        stopWatch = geolocation.watchPosition({ onFix, onServiceDisabled });
      }
    });

    return () => {
      isCancelled = true;
      stopWatch?.();
      clearTimeout(expiryTimeout);
      setState(INITIAL_STATE);
    };
  }, [geolocation, permissions, isEnabled, isInForeground, restartCount]);

  return { ...state, restartWatch: () => setRestartCount(restartCount + 1) };
};

export default usePositionWatch;
