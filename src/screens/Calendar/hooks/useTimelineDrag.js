import { useEffect, useMemo } from 'react';
import { usePanGesture } from 'react-native-gesture-handler';
import {
  clamp,
  scrollTo,
  useAnimatedRef,
  useAnimatedScrollHandler,
  useFrameCallback,
  useSharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { MINUTE_HEIGHT, SNAP_MINUTES } from '../geometry';

export const LONG_PRESS_DURATION_MS = 350;

const EDGE_HEIGHT = 56;
const MAX_SCROLL_POINTS_PER_MS = 0.6;
// A long press near an edge does not scroll until the pointer has moved this far.
const MIN_SCROLL_TRANSLATION = 8;
const NO_TRANSLATION = { x: 0, y: 0 };

/** The drag's `{ dayOffset, minuteOffset }`, which puts the task's start on a quarter hour. */
export const getSnappedOffset = (
  { translation, scrollDistance, dayWidth },
  limits,
) => {
  'worklet';
  const { x, y } = translation.value;
  const minutes = clamp(
    (y + scrollDistance.value) / MINUTE_HEIGHT,
    limits.minMinuteOffset,
    limits.maxMinuteOffset,
  );
  const snappedStart =
    Math.round((limits.taskStartMinute + minutes) / SNAP_MINUTES) *
    SNAP_MINUTES;
  const hasMoved =
    Math.abs(y + scrollDistance.value) >= (SNAP_MINUTES * MINUTE_HEIGHT) / 2;

  return {
    dayOffset: clamp(
      Math.round(x / dayWidth),
      limits.minDayOffset,
      limits.maxDayOffset,
    ),
    minuteOffset: hasMoved ? snappedStart - limits.taskStartMinute : 0,
  };
};

/** From -1 at the viewport's top to 1 at its bottom, and 0 away from both edges. */
const getEdgeProximity = (pointerY, viewportHeight) => {
  'worklet';
  const innerY = clamp(pointerY, EDGE_HEIGHT, viewportHeight - EDGE_HEIGHT);
  return clamp((pointerY - innerY) / EDGE_HEIGHT, -1, 1);
};

/** The timeline's one drag. It scrolls the timeline while the pointer is near an edge. */
export const useTimelineDrag = ({
  isDragging,
  viewportHeight,
  contentHeight,
  dayWidth,
}) => {
  const scrollRef = useAnimatedRef();
  const scrollOffset = useSharedValue(0);
  const scrollDistance = useSharedValue(0);
  const translation = useSharedValue(NO_TRANSLATION);
  // The scroll offset and the pointer's position in the viewport when the drag began.
  const origin = useSharedValue(null);

  const handleScroll = useAnimatedScrollHandler(event => {
    scrollOffset.value = event.contentOffset.y;
  });

  const edgeScroller = useFrameCallback(({ timeSincePreviousFrame }) => {
    const { y } = translation.value;
    if (!origin.value || Math.abs(y) < MIN_SCROLL_TRANSLATION) {
      return;
    }
    const { pointerY, initialOffset } = origin.value;
    const step =
      getEdgeProximity(pointerY + y, viewportHeight) *
      MAX_SCROLL_POINTS_PER_MS *
      (timeSincePreviousFrame ?? 0);
    if (step !== 0) {
      const offset = clamp(
        initialOffset + scrollDistance.value + step,
        0,
        contentHeight - viewportHeight,
      );
      scrollDistance.value = offset - initialOffset;
      scrollTo(scrollRef, 0, offset, false);
    }
  }, false);

  useEffect(() => {
    edgeScroller.setActive(isDragging);
  }, [edgeScroller, isDragging]);

  const drag = useMemo(
    () => ({ origin, scrollOffset, scrollDistance, translation, dayWidth }),
    [origin, scrollOffset, scrollDistance, translation, dayWidth],
  );
  return { drag, scrollRef, handleScroll };
};

/** The gesture of one block. `onDragEnd` receives the snapped offset, or null after a cancellation. */
export const useBlockGesture = ({
  block,
  drag,
  isEnabled,
  onDragStart,
  onDragEnd,
}) => {
  const { origin, scrollOffset, scrollDistance, translation } = drag;
  const { frame, dragLimits } = block;

  return usePanGesture({
    enabled: isEnabled,
    activateAfterLongPress: LONG_PRESS_DURATION_MS,
    onActivate: event => {
      'worklet';
      origin.value = {
        initialOffset: scrollOffset.value,
        pointerY: frame.top + event.y - scrollOffset.value,
      };
      scrollDistance.value = 0;
      translation.value = NO_TRANSLATION;
      scheduleOnRN(onDragStart);
    },
    onUpdate: event => {
      'worklet';
      translation.value = { x: event.translationX, y: event.translationY };
    },
    onDeactivate: event => {
      'worklet';
      origin.value = null;
      scheduleOnRN(
        onDragEnd,
        event.canceled ? null : getSnappedOffset(drag, dragLimits),
      );
    },
  });
};
