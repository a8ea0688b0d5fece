import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import SwipeArea from '../../../components/SwipeArea';
import Text from '../../../components/Text';
import Touchable from '../../../components/Touchable';
import { addToDay, getDay, listDays } from '../../../domain/days';
import { formatLongDay, formatPair } from '../../../i18n/format';
import {
  formatDayNumber,
  formatWeek,
  formatWeekday,
} from '../../../i18n/formatDays';
import { makeStyles } from '../../../theme';

/** Continues the header with the days of the selected week. A dot marks a day with tasks. */
const WeekStrip = ({ selectedDay, tasksByDay, onSelectDay }) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const days = listDays(selectedDay, 'week');
  const today = getDay(Date.now());

  const renderDay = day => {
    const isSelected = day === selectedDay;
    const count = tasksByDay[day].length;
    const textProps = {
      color: isSelected ? 'brand' : 'onBrand',
      maxFontSizeMultiplier: 1.2,
    };
    return (
      <Touchable
        key={day}
        role="radio"
        aria-checked={isSelected}
        aria-label={formatPair(
          formatLongDay(day),
          t('calendar.taskCount', { count }),
        )}
        onPress={() => onSelectDay(day)}
        style={[
          styles.day,
          day === today && styles.today,
          isSelected && styles.selected,
        ]}
      >
        <Text variant="caption" {...textProps}>
          {formatWeekday(day)}
        </Text>
        <Text variant="sectionTitle" {...textProps}>
          {formatDayNumber(day)}
        </Text>
        <View style={[styles.dot, count > 0 && styles.visibleDot]} />
      </Touchable>
    );
  };

  return (
    <View style={styles.backdrop}>
      <SwipeArea
        role="radiogroup"
        aria-label={formatWeek(days)}
        onStep={step => onSelectDay(addToDay(selectedDay, step, 'week'))}
        style={styles.strip}
      >
        {days.map(renderDay)}
      </SwipeArea>
    </View>
  );
};

const useStyles = makeStyles(({ colors, radii, spacing }) => ({
  backdrop: { backgroundColor: colors.surface },
  strip: {
    flexDirection: 'row',
    paddingHorizontal: spacing.sm,
    paddingBottom: spacing.md,
    borderBottomLeftRadius: radii.sheet,
    borderBottomRightRadius: radii.sheet,
    backgroundColor: colors.brand,
  },
  day: {
    flex: 1,
    alignItems: 'center',
    paddingVertical: spacing.xs,
    borderWidth: 1,
    borderRadius: radii.button,
    borderColor: colors.brand,
  },
  today: { borderColor: colors.onBrandMuted },
  selected: { borderColor: colors.onBrand, backgroundColor: colors.onBrand },
  dot: { width: 6, height: 6, marginVertical: 2, borderRadius: radii.round },
  visibleDot: { backgroundColor: colors.secondary },
}));

export default WeekStrip;
