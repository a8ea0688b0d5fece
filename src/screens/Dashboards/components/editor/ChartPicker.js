import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import Icon from '../../../../components/Icon';
import { Row } from '../../../../components/Layout';
import Text from '../../../../components/Text';
import Touchable from '../../../../components/Touchable';
import { makeStyles } from '../../../../theme';
import { CHART_ICONS } from '../../widgetDisplay';

const ChartPicker = () => {
  const { t } = useTranslation();
  const styles = useStyles();
  const { field } = useController({ name: 'chart' });

  return (
    <Row role="radiogroup" aria-label={t('dashboards.editor.chart')} gap="sm">
      {Object.entries(CHART_ICONS).map(([chart, icon]) => {
        const isSelected = chart === field.value;
        const color = isSelected ? 'onPrimary' : 'text';
        return (
          <Touchable
            key={chart}
            role="radio"
            aria-checked={isSelected}
            onPress={() => field.onChange(chart)}
            style={[styles.tile, isSelected && styles.selected]}
          >
            <Icon name={icon} color={color} />
            <Text
              variant="captionStrong"
              color={color}
              maxFontSizeMultiplier={1.2}
            >
              {t(`dashboards.charts.${chart}`)}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
};

const useStyles = makeStyles(({ colors, radii, spacing }) => ({
  tile: {
    flex: 1,
    alignItems: 'center',
    paddingVertical: spacing.sm,
    borderWidth: 1,
    borderRadius: radii.input,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primary },
}));

export default ChartPicker;
