import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, {
  useAnimatedReaction,
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import Text from '../../../components/Text';
import { shiftPeriod } from '../../../domain/tasks/schedule';
import { formatPeriod, formatTimeRange } from '../../../i18n/formatTasks';
import { makeStyles } from '../../../theme';
import { END_PADDING, GUTTER_WIDTH, MINUTE_HEIGHT } from '../geometry';
import { getSnappedOffset } from '../hooks/useTimelineDrag';

const SNAP_TIMING = { duration: 70 };
// With less room than this above the block, the callout goes below the pointer instead.
const CALLOUT_CLEARANCE = 80;
const LOWERED_CALLOUT_OFFSET = 160;

/** The dragged block at its snapped position, with the time that releasing it would set. */
const DragPreview = ({ block, days, drag }) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const [offset, setOffset] = useState({ dayOffset: 0, minuteOffset: 0 });
  const { day, tasks, frame, dragLimits } = block;
  const dayIndex = days.indexOf(day);
  const isWeek = days.length > 1;
  const period = shiftPeriod(tasks[0], offset);

  useAnimatedReaction(
    () => getSnappedOffset(drag, dragLimits),
    (current, previous) => {
      if (
        current.dayOffset !== previous?.dayOffset ||
        current.minuteOffset !== previous?.minuteOffset
      ) {
        scheduleOnRN(setOffset, current);
      }
    },
  );
  // Not animated, because the block would trail its label while the timeline scrolls.
  const rowStyle = useAnimatedStyle(() => {
    const { minuteOffset } = getSnappedOffset(drag, dragLimits);
    return {
      transform: [{ translateY: minuteOffset * MINUTE_HEIGHT }],
    };
  });
  const blockStyle = useAnimatedStyle(() => {
    const { dayOffset } = getSnappedOffset(drag, dragLimits);
    return {
      transform: [
        {
          translateX: withTiming(
            (dayIndex + dayOffset) * drag.dayWidth,
            SNAP_TIMING,
          ),
        },
      ],
    };
  });

  const calloutStyle = useAnimatedStyle(() => {
    const { minuteOffset } = getSnappedOffset(drag, dragLimits);
    const visibleTop =
      frame.top + minuteOffset * MINUTE_HEIGHT - drag.scrollOffset.value;
    return {
      transform: [
        {
          translateY:
            visibleTop < CALLOUT_CLEARANCE ? LOWERED_CALLOUT_OFFSET : 0,
        },
      ],
    };
  });

  const label = (
    <View style={styles.label}>
      <Text
        variant="label"
        color="onPrimary"
        numberOfLines={1}
        maxFontSizeMultiplier={1.3}
      >
        {tasks[0].title}
      </Text>
      <Text variant="caption" color="onPrimary" maxFontSizeMultiplier={1.3}>
        {t('calendar.moveTo', {
          period: isWeek ? formatPeriod(period) : formatTimeRange(period),
        })}
      </Text>
    </View>
  );

  return (
    <Animated.View style={[styles.row, { top: frame.top }, rowStyle]}>
      <Animated.View
        style={[
          styles.raised,
          { width: drag.dayWidth, minHeight: frame.height },
          blockStyle,
        ]}
      >
        {!isWeek && label}
      </Animated.View>
      {isWeek && (
        <Animated.View style={[styles.raised, styles.callout, calloutStyle]}>
          {label}
        </Animated.View>
      )}
    </Animated.View>
  );
};

const useStyles = makeStyles(({ colors, floatingShadow, radii, spacing }) => ({
  row: {
    position: 'absolute',
    left: GUTTER_WIDTH,
    right: END_PADDING,
    pointerEvents: 'none',
  },
  raised: {
    borderRadius: radii.small,
    backgroundColor: colors.primary,
    boxShadow: floatingShadow,
  },
  label: { paddingHorizontal: spacing.md, paddingVertical: 6 },
  callout: {
    position: 'absolute',
    bottom: '100%',
    alignSelf: 'center',
    maxWidth: '100%',
    marginBottom: spacing.sm,
  },
}));

export default DragPreview;
