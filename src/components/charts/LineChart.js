import { area, curveMonotoneX } from 'd3-shape';
import { Circle, Path } from 'react-native-svg';
import { useTheme } from '../../theme';
import CartesianChart from './CartesianChart';
import { hasValue } from './chartPoints';

const MAX_DOT_COUNT = 16;

/** Takes CartesianChart's props. The line passes over points without a value. */
const LineChart = props => {
  const { points, selectedPoint } = props;
  const { colors, chartColors } = useTheme();
  const [seriesColor, selectionColor] = chartColors;

  const renderLine = ({ getX, getY }) => {
    const vertices = points.flatMap((point, index) =>
      hasValue(point) ? { point, x: getX(index), y: getY(point.value) } : [],
    );
    const dots = vertices.filter(
      ({ point }) =>
        vertices.length <= MAX_DOT_COUNT || point === selectedPoint,
    );
    const buildAreaPath = area(
      ({ x }) => x,
      getY(0),
      ({ y }) => y,
    ).curve(curveMonotoneX);
    const buildLinePath = buildAreaPath.lineY1();

    return (
      <>
        <Path d={buildAreaPath(vertices)} fill={seriesColor} opacity={0.12} />
        <Path
          d={buildLinePath(vertices)}
          fill="none"
          stroke={seriesColor}
          strokeWidth={2.5}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
        {dots.map(({ point, x, y }) => (
          <Circle
            key={point.key}
            cx={x}
            cy={y}
            r={point === selectedPoint ? 6.5 : 4.5}
            fill={point === selectedPoint ? selectionColor : seriesColor}
            stroke={colors.surface}
            strokeWidth={2}
          />
        ))}
      </>
    );
  };

  return <CartesianChart {...props}>{renderLine}</CartesianChart>;
};

export default LineChart;
