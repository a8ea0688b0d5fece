import { useTranslation } from 'react-i18next';
import Card from '../../../components/Card';
import { hasValue } from '../../../components/charts/chartPoints';
import IconButton from '../../../components/IconButton';
import { Row } from '../../../components/Layout';
import Tag from '../../../components/Tag';
import Text from '../../../components/Text';
import { makeStyles } from '../../../theme';
import { CHART_ICONS } from '../widgetDisplay';
import WidgetChart from './WidgetChart';
import WidgetPlaceholder from './WidgetPlaceholder';

/** Axes can show a row of zeros, but a pie cannot. */
const canDrawChart = ({ chart }, { points }) =>
  points.some(chart === 'pie' ? point => Boolean(point.value) : hasValue);

const ChartWidget = ({ widget, values, onOpenActions, style }) => {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <Card padding="lg" style={style}>
      <Row wrap gap="sm" style={styles.heading}>
        <Text
          role="heading"
          variant="rowTitle"

          style={styles.title}
        >
          {widget.title}
        </Text>
        {widget.period && (
          <Tag tone="accent" label={t(`dashboards.periods.${widget.period}`)} />
        )}
      </Row>
      {canDrawChart(widget, values) ? (
        <WidgetChart widget={widget} values={values} />
      ) : (
        <WidgetPlaceholder
          icon={
            values.isAvailable ? CHART_ICONS[widget.chart] : 'eye-off-outline'
          }
          message={t(
            values.isAvailable ? 'dashboards.noData' : 'dashboards.unavailable',
          )}
        />
      )}
      {onOpenActions && (
        <IconButton
          icon="dots-horizontal"
          label={t('dashboards.actions.open', { title: widget.title })}
          onPress={onOpenActions}
          style={styles.actionButton}
        />
      )}
    </Card>
  );
};

const useStyles = makeStyles(({ sizes, spacing }) => ({
  heading: { paddingEnd: sizes.touchTarget - spacing.md },
  title: { flexShrink: 1 },
  actionButton: { position: 'absolute', top: 2, end: spacing.xs },
}));

export default ChartWidget;
