import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';
import { makeStyles, useTheme } from '../theme';

/** `progress` runs from 0 to 1. `color` is a key of theme.colors. */
const ProgressBar = ({ progress, label, color = 'accent' }) => {
  const styles = useStyles();
  const { colors } = useTheme();
  const percentage = Math.round(Math.min(1, Math.max(0, progress)) * 100);
  const animatedStyle = useAnimatedStyle(() => ({
    width: withTiming(`${percentage}%`, { duration: 200 }),
  }));

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={styles.track}
    >
      <Animated.View
        style={[styles.fill, { backgroundColor: colors[color] }, animatedStyle]}
      />
    </View>
  );
};

const useStyles = makeStyles(({ colors, radii }) => ({
  track: {
    height: 6,
    overflow: 'hidden',
    borderRadius: radii.round,
    backgroundColor: colors.border,
  },
  fill: { height: '100%', borderRadius: radii.round },
}));

export default ProgressBar;
