import { View } from 'react-native';
import { Calendar } from 'react-native-calendars';
import { addToDay, getDay, listDays } from '../domain/days';
import { formatLongDay, formatNumber, formatPair } from '../i18n/format';
import {
  formatDayNumber,
  formatMonth,
  formatWeekday,
} from '../i18n/formatDays';
import { makeStyles, useTheme } from '../theme';
import Card from './Card';
import { Column, Row } from './Layout';
import PeriodNavigator from './PeriodNavigator';
import SwipeArea from './SwipeArea';
import Text from './Text';
import Touchable from './Touchable';

const MAX_FONT_SCALE = 1.3;

const WeekdayHeader = () => (
  <Row aria-hidden>
    {listDays(Date.now(), 'week').map(day => (
      <Column key={day} fill align="center">
        <Text
          variant="tag"
          color="textMuted"
          maxFontSizeMultiplier={MAX_FONT_SCALE}
        >
          {formatWeekday(day)}
        </Text>
      </Column>
    ))}
  </Row>
);

const DayCell = ({ date, marking, onPress }) => {
  const styles = useStyles();
  const { count, isSelected, isToday, accessibilityLabel } = marking;

  return (
    <Touchable
      role="radio"
      aria-label={accessibilityLabel}
      aria-checked={isSelected}
      onPress={() => onPress(date)}
      style={[
        styles.cell,
        isToday && styles.today,
        isSelected && styles.selected,
      ]}
    >
      <Text
        variant="label"
        color={isSelected ? 'onPrimary' : 'text'}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
      >
        {formatDayNumber(date.dateString)}
      </Text>
      {count > 0 && (
        <View style={[styles.count, !isSelected && styles.tintedCount]}>
          <Text
            variant="tag"
            color={isSelected ? 'onPrimary' : 'accent'}
            numberOfLines={1}
            allowFontScaling={false}
          >
            {formatNumber(count)}
          </Text>
        </View>
      )}
    </Touchable>
  );
};

/**
 * The month that contains `selectedDay`, with a count under each day. Days are YYYY-MM-DD.
 * Changing the month selects a day in it. `formatCount(count)` words a count for screen readers.
 */
const MonthCalendar = ({
  selectedDay,
  countsByDay,
  formatCount,
  onSelectDay,
}) => {
  const styles = useStyles();
  const { colors } = useTheme();
  const days = listDays(selectedDay, 'month');
  const today = getDay(Date.now());

  const buildMarking = day => {
    const count = countsByDay[day] ?? 0;
    return {
      count,
      isSelected: day === selectedDay,
      isToday: day === today,
      accessibilityLabel: formatPair(formatLongDay(day), formatCount(count)),
    };
  };

  return (
    <Card>
      <PeriodNavigator
        label={formatMonth(selectedDay)}
        unit="month"
        selectedDay={selectedDay}
        onSelectDay={onSelectDay}
      />
      <SwipeArea
        role="radiogroup"
        aria-label={formatMonth(selectedDay)}
        onStep={step => onSelectDay(addToDay(selectedDay, step, 'month'))}
        style={styles.grid}
      >
        <Calendar
          // The library reads `current` and `theme` only when it mounts.
          key={`${days[0]}${colors.surface}`}
          current={days[0]}
          theme={{ calendarBackground: colors.surface, weekVerticalMargin: 0 }}
          firstDay={1}
          hideExtraDays
          disableMonthChange
          customHeader={WeekdayHeader}
          dayComponent={DayCell}
          markedDates={Object.fromEntries(
            days.map(day => [day, buildMarking(day)]),
          )}
          onDayPress={date => onSelectDay(date.dateString)}
        />
      </SwipeArea>
    </Card>
  );
};

const useStyles = makeStyles(({ colors, radii, sizes, spacing }) => ({
  grid: { paddingBottom: spacing.sm },
  cell: {
    alignSelf: 'stretch',
    alignItems: 'center',
    minHeight: sizes.touchTarget,
    marginTop: 2,
    paddingVertical: spacing.xs,
    borderWidth: 1,
    borderRadius: radii.input,
    borderColor: colors.surface,
  },
  today: { borderColor: colors.accent },
  selected: { borderColor: colors.primary, backgroundColor: colors.primary },
  count: {
    minWidth: 22,
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.small,
  },
  tintedCount: { backgroundColor: colors.accentTint },
}));

export default MonthCalendar;
