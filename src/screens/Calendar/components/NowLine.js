import { View } from 'react-native';
import { getDay } from '../../../domain/days';
import { getMinuteOfDay } from '../../../domain/tasks/timeline';
import { makeStyles } from '../../../theme';
import { getMinuteTop, GUTTER_WIDTH } from '../geometry';

const NowLine = ({ days, dayWidth, now }) => {
  const styles = useStyles();
  const dayIndex = days.indexOf(getDay(now));
  const frame = {
    top: getMinuteTop(getMinuteOfDay(now)),
    left: GUTTER_WIDTH + dayIndex * dayWidth,
    width: dayWidth,
  };

  return (
    dayIndex >= 0 && (
      <View style={[styles.line, frame]}>
        <View style={styles.dot} />
      </View>
    )
  );
};

const useStyles = makeStyles(({ colors, radii }) => ({
  line: {
    position: 'absolute',
    height: 2,
    backgroundColor: colors.error,
    pointerEvents: 'none',
  },
  dot: {
    position: 'absolute',
    top: -3,
    left: -4,
    width: 8,
    height: 8,
    borderRadius: radii.round,
    backgroundColor: colors.error,
  },
}));

export default NowLine;
