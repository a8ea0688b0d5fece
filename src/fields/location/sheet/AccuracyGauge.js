import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withSequence,
  withTiming,
} from 'react-native-reanimated';
import MapPin from '../../../components/map/MapPin';
import Text from '../../../components/Text';
import { formatDistance } from '../../../i18n/formatLocation';
import { makeStyles } from '../../../theme';

const TARGET_DIAMETER = 100;
const GRID_DIAMETERS = [180, 260, 340];
const MIN_SCALE = 0.34;
const MAX_SCALE = 3.4;

const getCircleSize = diameter => ({ width: diameter, height: diameter });

/** The accuracy circle shrinks towards the dashed target. Without a fix it pulses. */
const AccuracyGauge = ({ accuracyMeters, targetAccuracyMeters }) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const scale = useSharedValue(MAX_SCALE);
  const animatedStyle = useAnimatedStyle(() => ({
    transform: [{ scale: scale.value }],
  }));

  useEffect(() => {
    if (accuracyMeters === undefined) {
      scale.value = withRepeat(
        withSequence(
          withTiming(MAX_SCALE / 2, { duration: 1000 }),
          withTiming(MAX_SCALE, { duration: 1000 }),
        ),
        -1,
      );
    } else {
      const ratio = accuracyMeters / targetAccuracyMeters;
      scale.value = withTiming(Math.min(Math.max(ratio, MIN_SCALE), MAX_SCALE));
    }
  }, [scale, accuracyMeters, targetAccuracyMeters]);

  return (
    <View style={styles.gauge}>
      {GRID_DIAMETERS.map(diameter => (
        <View
          key={diameter}
          style={[styles.circle, styles.grid, getCircleSize(diameter)]}
        />
      ))}
      <Animated.View style={[styles.circle, styles.accuracy, animatedStyle]} />
      <View style={[styles.circle, styles.target]} />
      {accuracyMeters !== undefined && <MapPin />}
      <Text variant="tag" maxFontSizeMultiplier={1.2} style={styles.label}>
        {t('location.targetAccuracy', {
          distance: formatDistance(targetAccuracyMeters),
        })}
      </Text>
    </View>
  );
};

const useStyles = makeStyles(({ colors, radii, spacing }) => ({
  gauge: {
    height: 148,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.input,
    backgroundColor: colors.background,
  },
  circle: {
    position: 'absolute',
    borderRadius: radii.round,
    ...getCircleSize(TARGET_DIAMETER),
  },
  grid: { borderWidth: 1, borderColor: colors.border },
  accuracy: { opacity: 0.16, backgroundColor: colors.accent },
  target: {
    borderWidth: 2,
    borderStyle: 'dashed',
    borderColor: colors.success,
  },
  label: {
    position: 'absolute',
    start: '50%',
    end: spacing.sm,
    marginStart: TARGET_DIAMETER / 2 + spacing.sm,
  },
}));

export default AccuracyGauge;
