import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { useDevice } from '../device/DeviceContext';

// Android reports a refusal as undetermined. After a grant, undetermined means that "Allow once" expired.
const mergeStatus = (previousStatus, checkedStatus) => {
  if (checkedStatus !== 'undetermined') {
    return checkedStatus;
  }
  return previousStatus === 'denied' ? 'denied' : null;
};

/**
 * `status` is null until `requestPermission` has run, and after a grant has expired. It is
 * checked again whenever the app returns to the foreground, as it does from the system settings.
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
        const checkedStatus = await permissions.checkPermission(name);
        setStatus(previousStatus => mergeStatus(previousStatus, checkedStatus));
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
