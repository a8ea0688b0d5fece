import { memo } from 'react';
import { Path } from 'react-native-svg';
import { buildStrokePath } from './strokes';

const StrokePath = memo(({ stroke }) => (
  <Path
    d={buildStrokePath(stroke)}
    fill="none"
    stroke={stroke.color}
    strokeWidth={stroke.width}
    strokeLinecap="round"
    strokeLinejoin="round"
  />
));

const StrokePaths = ({ strokes }) =>
  strokes.map((stroke, index) => <StrokePath key={index} stroke={stroke} />);

export default StrokePaths;
