import { useRef, useState } from 'react';
import { showErrorToast } from '../components/Toast';

/**
 * Returns `[runAction, isRunning]`. A call made while `action` runs is ignored, so a
 * double tap acts once. A failure goes to `onError`, which defaults to a toast.
 */
const useAsyncAction = (
  action,
  { onError = error => showErrorToast(error.code) } = {},
) => {
  const isRunningRef = useRef(false);
  const [isRunning, setIsRunning] = useState(false);

  const runAction = async (...args) => {
    if (isRunningRef.current) {
      return;
    }
    isRunningRef.current = true;
    setIsRunning(true);

    try {
      await action(...args);
    } catch (error) {
      // Expected failures carry a code. Anything else is a programming error.
      if (!error.code) {
        console.error(error);
      }
      onError(error);
    } finally {
      isRunningRef.current = false;
      setIsRunning(false);
    }
  };

  return [runAction, isRunning];
};

export default useAsyncAction;
