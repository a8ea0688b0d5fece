import { useTranslation } from 'react-i18next';
import { addToDay, getDay } from '../domain/days';
import { makeStyles } from '../theme';
import Button from './Button';
import IconButton from './IconButton';
import { Column, Row } from './Layout';
import Text from './Text';

/** Names the period around `selectedDay` and steps through periods. `unit` is day, week or month. */
const PeriodNavigator = ({ label, unit, selectedDay, onSelectDay }) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const today = getDay(Date.now());

  return (
    <Row style={styles.row}>
      <Column fill>
        <Text
          variant="label"
          numberOfLines={1}
          maxFontSizeMultiplier={1.4}
          aria-live="polite"
        >
          {label}
        </Text>
      </Column>
      {selectedDay !== today && (
        <Button
          variant="link"
          label={t('common.today')}
          aria-label={t('calendar.showToday')}
          onPress={() => onSelectDay(today)}
        />
      )}
      <IconButton
        icon="chevron-left"
        color="accent"
        label={t(`calendar.previous.${unit}`)}
        onPress={() => onSelectDay(addToDay(selectedDay, -1, unit))}
      />
      <IconButton
        icon="chevron-right"
        color="accent"
        label={t(`calendar.next.${unit}`)}
        onPress={() => onSelectDay(addToDay(selectedDay, 1, unit))}
      />
    </Row>
  );
};

const useStyles = makeStyles(({ spacing }) => ({
  row: { paddingStart: spacing.lg, paddingEnd: spacing.xs },
}));

export default PeriodNavigator;
