import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { useDevice } from '../device/DeviceContext';

/**
 * `status` is null until `requestPermission` has run. It is checked again whenever
 * the app returns to the foreground, as it does from the system settings.
 */
const usePermission = name => {
  const { permissions } = useDevice();
  const [status, setStatus] = useState(null);
  const hasRequested = status !== null;

  useEffect(() => {
    if (!hasRequested) {
      return undefined;
    }
    const subscription = AppState.addEventListener('change', async appState => {
      if (appState === 'active') {
        const currentStatus = await permissions.checkPermission(name);
        // Android's check cannot tell a refusal from a question that was never asked.
        setStatus(currentStatus === 'undetermined' ? 'denied' : currentStatus);
      }
    });
    return () => subscription.remove();
  }, [permissions, name, hasRequested]);

  const requestPermission = async () => {
    const result = await permissions.requestPermission(name);
    setStatus(result);
    return result;
  };

  return { status, requestPermission, openSettings: permissions.openSettings };
};

export default usePermission;
