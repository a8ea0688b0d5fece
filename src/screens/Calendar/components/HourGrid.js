import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Text from '../../../components/Text';
import { MINUTES_PER_DAY } from '../../../domain/tasks/timeline';
import { formatHour } from '../../../i18n/format';
import { makeStyles } from '../../../theme';
import { getMinuteTop, GUTTER_WIDTH } from '../geometry';

const HOURS = Array.from({ length: 25 }, (_, hour) => hour);
const LABEL_HEIGHT = 36;

const HourGrid = ({ days, dayWidth }) => {
  const styles = useStyles();

  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      {HOURS.map(hour => (
        <View
          key={hour}
          style={[
            styles.hour,
            { top: getMinuteTop(hour * 60) - LABEL_HEIGHT / 2 },
          ]}
        >
          <Text
            variant="caption"
            color="textMuted"
            align="center"
            allowFontScaling={false}
            style={styles.label}
          >
            {formatHour(hour)}
          </Text>
          <View style={styles.hourLine} />
        </View>
      ))}
      {days.length > 1 &&
        days.map((day, index) => (
          <View
            key={day}
            style={[styles.dayLine, { left: GUTTER_WIDTH + index * dayWidth }]}
          />
        ))}
    </View>
  );
};

const useStyles = makeStyles(({ colors }) => ({
  hour: {
    position: 'absolute',
    left: 0,
    right: 0,
    height: LABEL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
  },
  label: { width: GUTTER_WIDTH },
  hourLine: { flex: 1, height: 1, backgroundColor: colors.border },
  dayLine: {
    position: 'absolute',
    top: 0,
    width: 1,
    height: getMinuteTop(MINUTES_PER_DAY),
    backgroundColor: colors.border,
  },
}));

export default memo(HourGrid);
