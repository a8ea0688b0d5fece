import { arc, pie } from 'd3-shape';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { G, Path } from 'react-native-svg';
import { formatCompactNumber, formatShare } from '../../i18n/chartFormat';
import { makeStyles, useTheme } from '../../theme';
import { Row } from '../Layout';
import Text from '../Text';
import ChartSurface, { useChartScale } from './ChartSurface';
import ChartText from './ChartText';

const RADIUS = 68;
const INNER_RADIUS = 40;
const SELECTION_GROWTH = 4;
const MIN_LEGEND_WIDTH = 150;

// A negative value has no share of a whole, so it appears in the legend only.
const buildSlices = pie()
  .value(point => Math.max(0, point.value ?? 0))
  .sort(null)
  .padAngle(0.035);
const buildSlicePath = arc().innerRadius(INNER_RADIUS);

/** Angles run clockwise from the top. */
const findSlice = (slices, { x, y }) => {
  const angle = Math.PI - Math.atan2(x - RADIUS, y - RADIUS);
  return slices.find(slice => angle <= slice.endAngle) ?? slices.at(-1);
};

const LegendRow = ({ color, label, valueText, isSelected }) => {
  const styles = useStyles();

  return (
    <Row accessible gap="sm" style={styles.legendRow}>
      <View style={[styles.swatch, { backgroundColor: color }]} />
      <Text
        variant={isSelected ? 'label' : 'body'}
        numberOfLines={2}
        style={styles.legendLabel}
      >
        {label}
      </Text>
      <Text variant="label">{valueText}</Text>
    </Row>
  );
};

/** With `showsShares`, the legend gives percentages instead of values, and the centre their total. */
const PieChart = ({
  points,
  showsShares,
  description,
  selectedPoint,
  onSelect,
}) => {
  const styles = useStyles();
  const { t } = useTranslation();
  const { chartColors, typography } = useTheme();
  const { fontScale } = useWindowDimensions();
  const scale = useChartScale();
  const slices = buildSlices(points);
  const total = slices.reduce((sum, slice) => sum + slice.value, 0);

  const renderSlices = () => (
    <G transform={`translate(${RADIUS} ${RADIUS})`}>
      {slices.map(
        (slice, index) =>
          slice.value > 0 && (
            <Path
              key={slice.data.key}
              fill={chartColors[index]}
              d={buildSlicePath({
                ...slice,
                outerRadius:
                  slice.data === selectedPoint
                    ? RADIUS
                    : RADIUS - SELECTION_GROWTH,
              })}
            />
          ),
      )}
      {showsShares && (
        <>
          <ChartText isStrong y={2} fontSize={typography.sheetTitle.fontSize}>
            {formatCompactNumber(total)}
          </ChartText>
          <ChartText y={18}>{t('dashboards.metrics.sum')}</ChartText>
        </>
      )}
    </G>
  );

  return (
    <Row wrap gap="lg" justify="center">
      <ChartSurface
        height={RADIUS * 2}
        description={description}
        onSelect={location => onSelect(findSlice(slices, location).data)}
        style={{ width: RADIUS * 2 * scale }}
      >
        {renderSlices}
      </ChartSurface>
      <View
        style={[styles.legend, { flexBasis: MIN_LEGEND_WIDTH * fontScale }]}
      >
        {points.map((point, index) => (
          <LegendRow
            key={point.key}
            color={chartColors[index]}
            label={point.label}
            valueText={
              showsShares ? formatShare(point.value / total) : point.valueText
            }
            isSelected={point === selectedPoint}
          />
        ))}
      </View>
    </Row>
  );
};

const useStyles = makeStyles(({ radii, spacing }) => ({
  legend: { flexGrow: 1, flexShrink: 1 },
  legendRow: { paddingVertical: spacing.xs + 2 },
  legendLabel: { flex: 1 },
  swatch: { width: 10, height: 10, borderRadius: radii.round },
}));

export default PieChart;
