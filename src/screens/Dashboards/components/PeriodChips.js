import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import Chip from '../../../components/inputs/Chip';
import { PERIODS } from '../../../domain/widgets';
import useAsyncAction from '../../../hooks/useAsyncAction';
import { savePreferences } from '../../../store/preferencesSlice';
import { selectDashboardPeriod } from '../../../store/selectors/dashboards';
import { makeStyles } from '../../../theme';

const MAX_CHIP_OFFSET = 200;

const PeriodChips = () => {
  const { t } = useTranslation();
  const styles = useStyles();
  const dispatch = useDispatch();
  const selectedPeriod = useSelector(selectDashboardPeriod);
  const scrollViewRef = useRef(null);
  const [selectPeriod] = useAsyncAction(dashboardPeriod =>
    dispatch(savePreferences({ dashboardPeriod })),
  );

  // The stored period can be one of the last chips, which start off screen.
  const revealChip = ({ nativeEvent: { layout } }) =>
    scrollViewRef.current.scrollTo({
      x: Math.max(0, layout.x - MAX_CHIP_OFFSET),
      animated: false,
    });

  return (
    <View role="radiogroup" aria-label={t('dashboards.editor.period')}>
      <ScrollView
        ref={scrollViewRef}
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.chips}
      >
        {PERIODS.map(period => {
          const isSelected = period === selectedPeriod;
          return (
            <Chip
              key={period}
              role="radio"
              aria-checked={isSelected}
              label={t(`dashboards.periods.${period}`)}
              isSelected={isSelected}
              onLayout={isSelected ? revealChip : undefined}
              onPress={() => selectPeriod(period)}
            />
          );
        })}
      </ScrollView>
    </View>
  );
};

const useStyles = makeStyles(({ spacing }) => ({
  chips: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    paddingBottom: spacing.sm,
  },
}));

export default PeriodChips;
