import { useMemo } from 'react';
import { useWindowDimensions } from 'react-native';
import {
  SafeAreaFrameContext,
  SafeAreaInsetsContext,
} from 'react-native-safe-area-context';

/** A provider with fixed insets. */
export const createSafeAreaProvider = ({ top = 0, bottom = 0 }) => {
  const insets = { top, bottom, left: 0, right: 0 };

  return function SafeAreaProvider({ children }) {
    const { width, height } = useWindowDimensions();
    const frame = useMemo(
      () => ({ x: 0, y: 0, width, height }),
      [width, height],
    );

    return (
      <SafeAreaFrameContext value={frame}>
        <SafeAreaInsetsContext value={insets}>{children}</SafeAreaInsetsContext>
      </SafeAreaFrameContext>
    );
  };
};
