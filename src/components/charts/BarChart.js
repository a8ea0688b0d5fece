import { Fragment } from 'react';
import { Line, Rect } from 'react-native-svg';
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

const ROW_HEIGHT = 40;
const TEXT_BASELINE = 16;
const BAR_TOP = 22;
const BAR_HEIGHT = 12;
const TARGET_OVERHANG = 3;
const AXIS_HEIGHT = 24;

const BarRow = ({ point, top, width, scale, target, color }) => {
  const { colors, spacing } = useTheme();
  const figure = hasValue(point) ? formatFigure(point.value) : point.valueText;
  const [start, end] = [scale(0), scale(point.value ?? 0)];
  const barProps = { y: top + BAR_TOP, height: BAR_HEIGHT, rx: BAR_HEIGHT / 3 };

  return (
    <>
      <ChartText
        x={0}
        y={top + TEXT_BASELINE}
        textAnchor="start"
        fill={colors.text}
      >
        {truncateToWidth(
          point.label,
          width - estimateTextWidth(figure) - spacing.lg,
        )}
      </ChartText>
      <ChartText
        isStrong={hasValue(point)}
        x={width}
        y={top + TEXT_BASELINE}
        textAnchor="end"
      >
        {figure}
      </ChartText>
      <Rect {...barProps} width={width} fill={colors.background} />
      <Rect
        {...barProps}
        x={Math.min(start, end)}
        width={Math.abs(end - start)}
        fill={color}
      />
      {target !== null && (
        <TargetLine
          x1={scale(target)}
          x2={scale(target)}
          y1={barProps.y - TARGET_OVERHANG}
          y2={top + ROW_HEIGHT}
        />
      )}
    </>
  );
};

/** Horizontal bars, which leave room for names. Takes CartesianChart's props. */
const BarChart = ({ points, target, description, selectedPoint, onSelect }) => {
  const { colors, chartColors } = useTheme();
  const [seriesColor, selectionColor] = chartColors;
  const axisTop = points.length * ROW_HEIGHT;

  const getColor = point => {
    if (point === selectedPoint) {
      return selectionColor;
    }
    return point.isRemainder ? colors.inputBorder : seriesColor;
  };

  const renderBars = width => {
    const { scale, ticks } = buildValueAxis({
      points,
      target,
      range: [0, width - 1],
    });
    return (
      <>
        {points.map((point, index) => (
          <BarRow
            key={point.key}
            point={point}
            top={index * ROW_HEIGHT}
            width={width}
            scale={scale}
            target={target}
            color={getColor(point)}
          />
        ))}
        {ticks.map(tick => (
          <Fragment key={tick}>
            <Line
              x1={scale(tick)}
              x2={scale(tick)}
              y1={axisTop}
              y2={axisTop + 5}
              stroke={colors.inputBorder}
            />
            <ChartText
              x={clampTextCenter(
                formatCompactNumber(tick),
                scale(tick),
                width - 1,
              )}
              y={axisTop + AXIS_HEIGHT - BASELINE_OFFSET}
            >
              {formatCompactNumber(tick)}
            </ChartText>
          </Fragment>
        ))}
      </>
    );
  };

  return (
    <ChartSurface
      height={axisTop + AXIS_HEIGHT}
      description={description}
      onSelect={({ y }) =>
        onSelect(points[Math.floor(y / ROW_HEIGHT)] ?? points.at(-1))
      }
    >
      {renderBars}
    </ChartSurface>
  );
};

export default BarChart;
