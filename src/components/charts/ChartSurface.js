import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg from 'react-native-svg';

// A touch's location is relative to the view that it hits, which must be the surface itself.
const styles = StyleSheet.create({ drawing: { pointerEvents: 'none' } });

const MAX_CHART_SCALE = 1.5;

/** SVG text ignores the phone's text size, so the whole drawing is enlarged by this factor. */
export const useChartScale = () =>
  Math.min(Math.max(useWindowDimensions().fontScale, 1), MAX_CHART_SCALE);

/**
 * Draws `children(width)` as SVG. `description` replaces it for screen readers.
 * `onSelect({ x, y, width })` reports a tap; a scroll cancels it.
 * `height`, `width`, `x` and `y` are in drawing units, before the chart's scale is applied.
 */
const ChartSurface = ({ height, description, onSelect, style, children }) => {
  const scale = useChartScale();
  const [viewWidth, setViewWidth] = useState(0);
  const width = viewWidth / scale;

  const handleRelease = ({ nativeEvent }) =>
    onSelect({
      x: nativeEvent.locationX / scale,
      y: nativeEvent.locationY / scale,
      width,
    });

  return (
    <View
      accessible
      role="img"
      aria-label={description}
      onLayout={event => setViewWidth(event.nativeEvent.layout.width)}
      onStartShouldSetResponder={() => true}
      onResponderRelease={handleRelease}
      style={[{ height: height * scale }, style]}
    >
      {width > 0 && (
        <View style={[StyleSheet.absoluteFill, styles.drawing]}>
          <Svg
            width={viewWidth}
            height={height * scale}
            viewBox={`0 0 ${width} ${height}`}
          >
            {children(width)}
          </Svg>
        </View>
      )}
    </View>
  );
};

export default ChartSurface;
