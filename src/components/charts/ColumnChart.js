import { Rect } from 'react-native-svg';
import { useTheme } from '../../theme';
import CartesianChart from './CartesianChart';
import { hasValue } from './chartPoints';

const MAX_COLUMN_WIDTH = 40;
// A day without records keeps a visible stub.
const MIN_COLUMN_HEIGHT = 2;

/** Takes CartesianChart's props. */
const ColumnChart = props => {
  const { points, selectedPoint } = props;
  const { colors, chartColors } = useTheme();
  const [seriesColor, selectionColor] = chartColors;

  const getFill = point => {
    if (point === selectedPoint) {
      return selectionColor;
    }
    return point.value === 0 ? colors.inputBorder : seriesColor;
  };

  const renderColumns = ({ step, getX, getY }) => {
    const width = Math.min(step * 0.64, MAX_COLUMN_WIDTH);

    return points.map((point, index) => {
      if (!hasValue(point)) {
        return null;
      }
      const height = Math.max(
        Math.abs(getY(point.value) - getY(0)),
        MIN_COLUMN_HEIGHT,
      );
      return (
        <Rect
          key={point.key}
          x={getX(index) - width / 2}
          y={point.value < 0 ? getY(0) : getY(0) - height}
          width={width}
          height={height}
          rx={Math.min(width / 4, 6)}
          fill={getFill(point)}
        />
      );
    });
  };

  return <CartesianChart {...props}>{renderColumns}</CartesianChart>;
};

export default ColumnChart;
