import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import BarChart from '../../../components/charts/BarChart';
import { rankPoints } from '../../../components/charts/chartPoints';
import ColumnChart from '../../../components/charts/ColumnChart';
import LineChart from '../../../components/charts/LineChart';
import PieChart from '../../../components/charts/PieChart';
import { TargetLegend } from '../../../components/charts/TargetLine';
import { Column } from '../../../components/Layout';
import Text from '../../../components/Text';
import { isGroupedByInterval } from '../../../domain/widgets';
import { buildChartPoints, formatTarget } from '../widgetDisplay';

const CATEGORY_CHARTS = { bar: BarChart, line: LineChart, pie: PieChart };
const TIME_SERIES_CHARTS = { ...CATEGORY_CHARTS, bar: ColumnChart };

/** Needs a point with a value. The highest point is selected until another is tapped. */
const WidgetChart = ({ widget, values }) => {
  const { t } = useTranslation();
  const [selectedKey, setSelectedKey] = useState(null);
  const points = useMemo(
    () => buildChartPoints(widget, values),
    [widget, values],
  );
  const rankedPoints = rankPoints(points);
  const selectedPoint =
    points.find(point => point.key === selectedKey) ?? rankedPoints[0];

  const isTimeSeries = isGroupedByInterval(widget);
  const Chart = (isTimeSeries ? TIME_SERIES_CHARTS : CATEGORY_CHARTS)[
    widget.chart
  ];
  const describePoint = ({ label, valueText }) =>
    t('dashboards.pointValue', { label, valueText });

  return (
    <Column gap="sm">
      <Text variant="caption" color="textMuted" numberOfLines={2}>
        {describePoint(selectedPoint)}
      </Text>
      <Chart
        points={points}
        target={values.target}
        isTimeSeries={isTimeSeries}
        showsShares={
          widget.metric !== 'avg' && points.every(point => point.value >= 0)
        }
        selectedPoint={selectedPoint}
        onSelect={point => setSelectedKey(point.key)}
        description={t('dashboards.chartSummary', {
          chart: t(`dashboards.charts.${widget.chart}`),
          title: widget.title,
          highest: describePoint(rankedPoints[0]),
          lowest: describePoint(rankedPoints.at(-1)),
        })}
      />
      {values.target !== null && widget.chart !== 'pie' && (
        <TargetLegend label={formatTarget(widget, values)} />
      )}
    </Column>
  );
};

export default WidgetChart;
