import { useWindowDimensions } from 'react-native';

const MAX_REGULAR_FONT_SCALE = 1.3;

/** Whether the phone's text size calls for a layout with fewer columns. */
const useIsTextLarge = () =>
  useWindowDimensions().fontScale > MAX_REGULAR_FONT_SCALE;

export default useIsTextLarge;
