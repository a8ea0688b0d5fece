import { useCallback, useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { useDevice } from '../device/DeviceContext';
import { savePreferences, selectPreferences } from '../store/preferencesSlice';
import { captureErrorCode } from '../sync/expectedErrors';

/**
 * `status` is granted, denied, undetermined, or null until it is known. `enableNotifications`
 * shows the system's prompt the first time, and opens the system settings after that.
 */
const useNotificationPermission = () => {
  const dispatch = useDispatch();
  const { permissions } = useDevice();
  const { hasRequestedNotifications } = useSelector(selectPreferences);
  const [systemStatus, setSystemStatus] = useState(null);

  useEffect(() => {
    const checkStatus = async () =>
      setSystemStatus(await permissions.checkPermission('notifications'));

    checkStatus();
    const subscription = AppState.addEventListener('change', checkStatus);
    return () => subscription.remove();
  }, [permissions, hasRequestedNotifications]);

  // Android's check cannot tell a refusal from a question that was never asked.
  const status =
    systemStatus === 'undetermined' && hasRequestedNotifications
      ? 'denied'
      : systemStatus;

  const enableNotifications = useCallback(async () => {
    if (status !== 'undetermined') {
      await permissions.openSettings();
      return;
    }
    await permissions.requestPermission('notifications');
    await captureErrorCode(
      dispatch(savePreferences({ hasRequestedNotifications: true })),
    );
  }, [dispatch, permissions, status]);

  return {
    status,
    isOff: ['denied', 'undetermined'].includes(status),
    enableNotifications,
  };
};

export default useNotificationPermission;
