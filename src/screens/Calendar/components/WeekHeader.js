import { Row } from '../../../components/Layout';
import Text from '../../../components/Text';
import Touchable from '../../../components/Touchable';
import { getDay } from '../../../domain/days';
import { formatLongDay } from '../../../i18n/format';
import { formatDayNumber, formatWeekday } from '../../../i18n/formatDays';
import { makeStyles } from '../../../theme';

/** The headings of a week's columns. */
const WeekHeader = ({ days, onOpenDay, style }) => {
  const styles = useStyles();
  const today = getDay(Date.now());

  return (
    <Row style={[styles.row, style]}>
      {days.map(day => (
        <Touchable
          key={day}
          aria-label={formatLongDay(day)}
          onPress={() => onOpenDay(day)}
          style={[styles.day, day === today && styles.today]}
        >
          <Text
            variant="tag"
            color={day === today ? 'onPrimary' : 'textMuted'}
            maxFontSizeMultiplier={1.2}
          >
            {formatWeekday(day)}
          </Text>
          <Text
            variant="sectionTitle"
            color={day === today ? 'onPrimary' : 'text'}
            maxFontSizeMultiplier={1.2}
          >
            {formatDayNumber(day)}
          </Text>
        </Touchable>
      ))}
    </Row>
  );
};

const useStyles = makeStyles(({ colors, radii, sizes, spacing }) => ({
  row: { paddingBottom: spacing.xs },
  day: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
    borderRadius: radii.input,
  },
  today: { backgroundColor: colors.primary },
}));

export default WeekHeader;
