import { Fragment } from 'react';
import { Line } from 'react-native-svg';
import { formatCompactNumber, formatFigure } from '../../i18n/chartFormat';
import { useTheme } from '../../theme';
import { hasValue } from './chartPoints';
import ChartSurface from './ChartSurface';
import ChartText, {
  BASELINE_OFFSET,
  clampTextCenter,
  estimateTextWidth,
  truncateToWidth,
} from './ChartText';
import { TargetLine } from './TargetLine';
import { buildValueAxis } from './valueAxis';

const HEIGHT = 184;
const PLOT_TOP = 24;
const PLOT_BOTTOM = HEIGHT - 24;
const LABEL_GAP = 8;

const buildPlot = ({ points, target, width }) => {
  const { scale, ticks } = buildValueAxis({
    points,
    target,
    range: [PLOT_BOTTOM, PLOT_TOP],
  });
  const left =
    Math.max(...ticks.map(formatCompactNumber).map(estimateTextWidth)) +
    LABEL_GAP * 1.5;
  const step = (width - left) / points.length;

  return {
    width,
    left,
    step,
    ticks,
    getX: index => left + (index + 0.5) * step,
    getY: scale,
  };
};

const ValueAxis = ({ plot: { ticks, left, width, getY } }) => {
  const { colors } = useTheme();

  return ticks.map(tick => (
    <Fragment key={tick}>
      <Line
        x1={left}
        x2={width}
        y1={getY(tick)}
        y2={getY(tick)}
        stroke={colors.border}
      />
      <ChartText
        x={left - LABEL_GAP}
        y={getY(tick) + BASELINE_OFFSET}
        textAnchor="end"
      >
        {formatCompactNumber(tick)}
      </ChartText>
    </Fragment>
  ));
};

/** Names that do not fit are shortened. Dates are thinned out instead. */
const PointAxis = ({ plot: { step, width, getX }, points, isTimeSeries }) => {
  const labels = points.map(({ axisLabel }) =>
    isTimeSeries ? axisLabel : truncateToWidth(axisLabel, step),
  );
  const labelWidth = Math.max(...labels.map(estimateTextWidth));
  const stride = labelWidth <= step ? 1 : Math.ceil((labelWidth * 1.5) / step);

  return labels.map(
    (label, index) =>
      (labels.length - 1 - index) % stride === 0 && (
        <ChartText
          key={points[index].key}
          x={clampTextCenter(label, getX(index), width)}
          y={HEIGHT - BASELINE_OFFSET}
        >
          {label}
        </ChartText>
      ),
  );
};

const ValueLabel = ({ plot: { width, getX, getY }, point, index }) => {
  const text = formatFigure(point.value);

  return (
    <ChartText
      isStrong
      x={clampTextCenter(text, getX(index), width - 2)}
      y={getY(Math.max(0, point.value)) - LABEL_GAP - 2}
    >
      {text}
    </ChartText>
  );
};

/** The axes, target and selection around the marks that `children(plot)` draws. */
const CartesianChart = ({
  points,
  target,
  isTimeSeries,
  description,
  selectedPoint,
  onSelect,
  children,
}) => {
  const selectNearestPoint = ({ x, width }) => {
    const { left, step } = buildPlot({ points, target, width });
    const index = Math.max(0, Math.floor((x - left) / step));
    onSelect(points[index] ?? points.at(-1));
  };

  const renderPlot = width => {
    const plot = buildPlot({ points, target, width });
    return (
      <>
        <ValueAxis plot={plot} />
        <PointAxis plot={plot} points={points} isTimeSeries={isTimeSeries} />
        {children(plot)}
        {target !== null && (
          <TargetLine
            x1={plot.left}
            x2={width}
            y1={plot.getY(target)}
            y2={plot.getY(target)}
          />
        )}
        {hasValue(selectedPoint) && (
          <ValueLabel
            plot={plot}
            point={selectedPoint}
            index={points.indexOf(selectedPoint)}
          />
        )}
      </>
    );
  };

  return (
    <ChartSurface
      height={HEIGHT}
      description={description}
      onSelect={selectNearestPoint}
    >
      {renderPlot}
    </ChartSurface>
  );
};

export default CartesianChart;
