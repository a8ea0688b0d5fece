import { useState } from 'react';
import { View } from 'react-native';
import {
  GestureDetector,
  useCompetingGestures,
  usePanGesture,
  useTapGesture,
} from 'react-native-gesture-handler';
import { snapToStep } from '../../domain/forms/fieldRules/numeric';
import { makeStyles } from '../../theme';

const THUMB_SIZE = 28;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];
// A mostly vertical drag scrolls the page instead.
const PAN_ACTIVATION_OFFSETS = [-6, 6];

/** `value` may be null, which shows a hollow thumb at the minimum. */
const Slider = ({ label, value, min, max, step, onChange }) => {
  const styles = useStyles();
  const [trackLength, setTrackLength] = useState(0);
  const currentValue = value ?? min;
  const offset = ((currentValue - min) / (max - min)) * trackLength;

  const changeValue = nextValue =>
    onChange(snapToStep(nextValue, { min, max, step }));
  const moveThumb = ({ x }) =>
    changeValue(min + ((x - THUMB_SIZE / 2) / trackLength) * (max - min));
  const gesture = useCompetingGestures(
    usePanGesture({
      runOnJS: true,
      activeOffsetX: PAN_ACTIVATION_OFFSETS,
      onUpdate: moveThumb,
    }),
    useTapGesture({ runOnJS: true, onActivate: moveThumb }),
  );

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View
        accessible
        role="slider"
        aria-label={label}
        // The native accessibility value takes integers only, so it counts steps.
        aria-valuemin={0}
        aria-valuemax={Math.round((max - min) / step)}
        aria-valuenow={Math.round((currentValue - min) / step)}
        aria-valuetext={String(currentValue)}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={({ nativeEvent }) =>
          changeValue(
            currentValue +
              (nativeEvent.actionName === 'increment' ? step : -step),
          )
        }
        onLayout={({ nativeEvent }) =>
          setTrackLength(nativeEvent.layout.width - THUMB_SIZE)
        }
        style={styles.touchArea}
      >
        <View style={styles.track}>
          {value !== null && (
            <View style={[styles.fill, { width: offset + THUMB_SIZE / 2 }]} />
          )}
        </View>
        <View
          style={[
            styles.thumb,
            value === null && styles.hollowThumb,
            { left: offset },
          ]}
        />
      </View>
    </GestureDetector>
  );
};

const useStyles = makeStyles(({ colors, radii, sizes }) => ({
  touchArea: { height: sizes.touchTarget, justifyContent: 'center' },
  track: {
    height: 6,
    overflow: 'hidden',
    borderRadius: radii.round,
    backgroundColor: colors.border,
  },
  fill: { height: '100%', backgroundColor: colors.primary },
  thumb: {
    position: 'absolute',
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: radii.round,
    backgroundColor: colors.primary,
  },
  hollowThumb: {
    borderWidth: 2,
    borderColor: colors.inputBorder,
    backgroundColor: colors.surface,
  },
}));

export default Slider;
