import { useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import Backdrop from './Backdrop';
import { getPixelsPerMeter, getScreenPoint } from './projection';
import useCamera from './useCamera';

const SURFACE_STYLE = {
  position: 'absolute',
  inset: 0,
  overflow: 'clip',
  cursor: 'grab',
  touchAction: 'none',
  userSelect: 'none',
};

const styles = StyleSheet.create({
  marker: {
    position: 'absolute',
    width: 'max-content',
    transform: 'translate(-50%, -50%)',
  },
});

const Marker = ({ marker: { label, content, onPress }, point }) => {
  const props = { 'aria-label': label, style: [styles.marker, point] };

  return onPress ? (
    <Pressable role="button" onPress={() => onPress()} {...props}>
      {content}
    </Pressable>
  ) : (
    <View role="img" {...props}>
      {content}
    </View>
  );
};

const MapSurface = ({ markers, circles, isInteractive, mode, ...props }) => {
  const { size } = props;
  const { camera, gestureHandlers } = useCamera(props);

  return (
    <div style={SURFACE_STYLE} {...(isInteractive && gestureHandlers)}>
      <svg aria-hidden width={size.width} height={size.height}>
        <Backdrop camera={camera} size={size} mode={mode} />
        {circles.map(circle => {
          const { left, top } = getScreenPoint(circle, camera, size);
          return (
            <circle
              key={circle.id}
              cx={left}
              cy={top}
              r={circle.radiusMeters * getPixelsPerMeter(circle, camera)}
              fill={circle.fillColor}
              stroke={circle.strokeColor}
            />
          );
        })}
      </svg>
      {markers.map(marker => (
        <Marker
          key={marker.id}
          marker={marker}
          point={getScreenPoint(marker, camera, size)}
        />
      ))}
    </div>
  );
};

/** Draws markers in their true relative positions, with no tile server. */
const MapView = props => {
  const [size, setSize] = useState(null);

  return (
    <View
      testID="map"
      onLayout={event => setSize(event.nativeEvent.layout)}
      style={StyleSheet.absoluteFill}
    >
      {size && <MapSurface size={size} {...props} />}
    </View>
  );
};

export default MapView;
