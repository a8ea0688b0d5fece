import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { makeStyles } from '../../theme';
import Card from '../Card';
import { Column, Row } from '../Layout';

/** Placeholder cards for a first load. */
const Skeleton = ({ rowCount = 5 }) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const opacity = useSharedValue(1);
  const animatedStyle = useAnimatedStyle(() => ({ opacity: opacity.value }));

  useEffect(() => {
    opacity.value = withRepeat(withTiming(0.5, { duration: 800 }), -1, true);
  }, [opacity]);

  return (
    <Animated.View
      role="progressbar"
      aria-label={t('common.loading')}
      style={[styles.list, animatedStyle]}
    >
      {Array.from({ length: rowCount }, (_, index) => (
        <Card key={index} padding="lg">
          <Row gap="md">
            <View style={[styles.shape, styles.badge]} />
            <Column fill gap="sm">
              <View style={[styles.shape, styles.title]} />
              <View style={[styles.shape, styles.subtitle]} />
            </Column>
          </Row>
        </Card>
      ))}
    </Animated.View>
  );
};

const useStyles = makeStyles(({ colors, radii, spacing }) => ({
  list: {
    flexGrow: 1,
    flexShrink: 1,
    overflow: 'hidden',
    gap: spacing.md,
    padding: spacing.lg,
  },
  shape: { borderRadius: radii.round, backgroundColor: colors.border },
  badge: { width: 44, height: 44 },
  title: { width: '65%', height: 14 },
  subtitle: { width: '40%', height: 10 },
}));

export default Skeleton;
