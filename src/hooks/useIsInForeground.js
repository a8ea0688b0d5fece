import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

/** iOS's "inactive" state, as under a system prompt, counts as the foreground. */
const useIsInForeground = () => {
  const [isInForeground, setIsInForeground] = useState(
    AppState.currentState !== 'background',
  );

  useEffect(() => {
    const subscription = AppState.addEventListener('change', appState =>
      setIsInForeground(appState !== 'background'),
    );
    return () => subscription.remove();
  }, []);

  return isInForeground;
};

export default useIsInForeground;
