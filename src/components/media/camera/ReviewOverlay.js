import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../../theme';

/** Hides the live picture behind what was just captured. */
const ReviewOverlay = ({ children }) => (
  <View
    style={[
      StyleSheet.absoluteFill,
      { backgroundColor: useTheme().colors.background },
    ]}
  >
    {children}
  </View>
);

export default ReviewOverlay;
