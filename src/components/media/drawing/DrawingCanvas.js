import { Keyboard, StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Svg from 'react-native-svg';
import StrokePaths from './StrokePaths';

/**
 * A transparent surface that fills its parent. `drawing` comes from useDrawing, `brush` is
 * `{ tool, color, width }`, and `ref` receives the view that holds only the strokes.
 */
const DrawingCanvas = ({ ref, label, drawing, brush }) => {
  const startStroke = ({ x, y }) => {
    Keyboard.dismiss();
    drawing.startStroke(brush, [x, y]);
  };
  const gesture = usePanGesture({
    testID: 'drawing',
    disableReanimated: true,
    minDistance: 0,
    maxPointers: 1,
    onBegin: startStroke,
    onUpdate: ({ x, y }) => drawing.extendStroke([x, y]),
    onFinalize: drawing.finishStroke,
  });

  return (
    <GestureDetector gesture={gesture}>
      <View
        ref={ref}
        accessible
        role="img"
        aria-label={label}
        collapsable={false}
        style={StyleSheet.absoluteFill}
      >
        <Svg width="100%" height="100%">
          <StrokePaths strokes={drawing.strokes} />
        </Svg>
      </View>
    </GestureDetector>
  );
};

export default DrawingCanvas;
