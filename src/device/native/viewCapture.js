import { PixelRatio, Platform } from 'react-native';
import { captureRef } from 'react-native-view-shot';

export default {
  /**
   * Resolves to the URI of a temporary PNG of `width` by `height` pixels.
   * The view needs `collapsable={false}`.
   */
  captureView: async (viewRef, { width, height }) => {
    // iOS takes the size in points and returns a path. Android takes pixels and returns a URI.
    const isIos = Platform.OS === 'ios';
    const scale = isIos ? PixelRatio.get() : 1;
    const result = await captureRef(viewRef, {
      format: 'png',
      result: 'tmpfile',
      width: width / scale,
      height: height / scale,
    });
    return isIos ? `file://${result}` : result;
  },
};
