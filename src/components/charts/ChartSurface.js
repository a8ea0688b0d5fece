import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';

// A touch's location is relative to the view that it hits, which must be the surface itself.
const styles = StyleSheet.create({ drawing: { pointerEvents: 'none' } });

/**
 * Draws `children(width)` as SVG. `description` replaces it for screen readers.
 * `onSelect({ x, y, width })` reports a tap; a scroll cancels it.
 */
const ChartSurface = ({ height, description, onSelect, style, children }) => {
  const [width, setWidth] = useState(0);

  const handleRelease = ({ nativeEvent }) =>
    onSelect({ x: nativeEvent.locationX, y: nativeEvent.locationY, width });

  return (
    <View
      accessible
      role="img"
      aria-label={description}
      onLayout={event => setWidth(event.nativeEvent.layout.width)}
      onStartShouldSetResponder={() => true}
      onResponderRelease={handleRelease}
      style={[{ height }, style]}
    >
      {width > 0 && (
        <View style={[StyleSheet.absoluteFill, styles.drawing]}>
          <Svg width={width} height={height}>
            {children(width)}
          </Svg>
        </View>
      )}
    </View>
  );
};

export default ChartSurface;
