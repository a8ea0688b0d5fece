import { View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';

const ACTIVATION_OFFSETS = [-20, 20];
// A mostly vertical drag scrolls instead.
const FAILURE_OFFSETS = [-12, 12];
const MIN_SWIPE_DISTANCE = 40;
// The screen's left edge belongs to the navigator's back gesture.
const HIT_SLOP = { left: -24 };

/** Calls `onStep(1)` for a swipe to the left, and `onStep(-1)` for one to the right. */
const SwipeArea = ({ onStep, ...props }) => {
  const gesture = usePanGesture({
    runOnJS: true,
    activeOffsetX: ACTIVATION_OFFSETS,
    failOffsetY: FAILURE_OFFSETS,
    hitSlop: HIT_SLOP,
    onDeactivate: ({ translationX, canceled }) => {
      if (!canceled && Math.abs(translationX) >= MIN_SWIPE_DISTANCE) {
        onStep(-Math.sign(translationX));
      }
    },
  });

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View collapsable={false} {...props} />
    </GestureDetector>
  );
};

export default SwipeArea;
