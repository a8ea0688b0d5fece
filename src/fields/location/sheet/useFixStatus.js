import { useEffect, useState } from 'react';
import useIsInForeground from '../../../hooks/useIsInForeground';
import usePositionWatch from '../../../hooks/usePositionWatch';

export const FIX_TIMEOUT_MS = 15000;

/**
 * Adds a `status` to the position watch: serviceDisabled, searching, improving or accurate.
 * After the timeout, searching becomes noFix and improving becomes inaccurate. The watch continues.
 */
const useFixStatus = ({ targetAccuracyMeters, isApproximate }) => {
  const { position, isServiceDisabled, restartWatch } = usePositionWatch(true);
  const isInForeground = useIsInForeground();
  const [hasTimedOut, setHasTimedOut] = useState(false);

  // The watch restarts after the background or a disabled service, and so does its timeout.
  useEffect(() => {
    const timeout = setTimeout(() => setHasTimedOut(true), FIX_TIMEOUT_MS);
    return () => {
      clearTimeout(timeout);
      setHasTimedOut(false);
    };
  }, [isInForeground, isServiceDisabled]);

  const getStatus = () => {
    if (isServiceDisabled) {
      return 'serviceDisabled';
    }
    if (!position) {
      return hasTimedOut ? 'noFix' : 'searching';
    }
    if (position.accuracyMeters <= targetAccuracyMeters) {
      return 'accurate';
    }
    return hasTimedOut || isApproximate ? 'inaccurate' : 'improving';
  };

  return { position, status: getStatus(), restartWatch };
};

export default useFixStatus;
