import { useState } from 'react';
import { isStrokeComplete } from './strokes';

const appendPoint = (stroke, point) => ({
  ...stroke,
  points: [...stroke.points, point],
});

/** The strokes of one DrawingCanvas. */
const useDrawing = () => {
  const [strokes, setStrokes] = useState([]);

  return {
    strokes,
    isEmpty: strokes.length === 0,
    startStroke: (brush, point) =>
      setStrokes(current => [...current, { ...brush, points: [point] }]),
    extendStroke: point =>
      setStrokes(current =>
        current.map((stroke, index) =>
          index === current.length - 1 ? appendPoint(stroke, point) : stroke,
        ),
      ),
    finishStroke: () => setStrokes(current => current.filter(isStrokeComplete)),
    undoStroke: () => setStrokes(current => current.slice(0, -1)),
    clearStrokes: () => setStrokes([]),
  };
};

export default useDrawing;
