// A stroke is `{ tool, color, width, points }`. `tool` is pen or arrow, and a point is `[x, y]`.

const ARROW_HEAD_LENGTH = 22;
const ARROW_HEAD_RADIANS = Math.PI / 6;
const MIN_LINE_LENGTH = 8;

const buildPolyline = points => `M${points.join('L')}`;

/** Each point is the control point of a curve that ends halfway to the next, which rounds corners. */
const buildCurve = points => {
  const segments = points.map(([x, y], index) => {
    const [nextX, nextY] = points[index + 1] ?? [x, y];
    return `Q${x},${y} ${(x + nextX) / 2},${(y + nextY) / 2}`;
  });
  return `M${points[0]}${segments.join('')}`;
};

const measureArrow = points => {
  const [startX, startY] = points[0];
  const [endX, endY] = points.at(-1);
  return {
    length: Math.hypot(endX - startX, endY - startY),
    radians: Math.atan2(endY - startY, endX - startX),
  };
};

const buildArrow = points => {
  const end = points.at(-1);
  const { length, radians } = measureArrow(points);
  const headLength = Math.min(ARROW_HEAD_LENGTH, length / 2);
  const getHeadPoint = offsetRadians => [
    end[0] - headLength * Math.cos(radians + offsetRadians),
    end[1] - headLength * Math.sin(radians + offsetRadians),
  ];

  return (
    buildPolyline([points[0], end]) +
    buildPolyline([
      getHeadPoint(ARROW_HEAD_RADIANS),
      end,
      getHeadPoint(-ARROW_HEAD_RADIANS),
    ])
  );
};

export const buildStrokePath = ({ tool, points }) =>
  tool === 'arrow' ? buildArrow(points) : buildCurve(points);

/** A tap is a dot with the pen, and nothing with the arrow. */
export const isStrokeComplete = ({ tool, points }) =>
  tool !== 'arrow' || measureArrow(points).length >= MIN_LINE_LENGTH;

/** The smallest rectangle around `strokes`, which must not be empty. */
export const getStrokeBounds = strokes => {
  const points = strokes.flatMap(stroke => stroke.points);
  const xValues = points.map(([x]) => x);
  const yValues = points.map(([, y]) => y);
  const x = Math.min(...xValues);
  const y = Math.min(...yValues);
  return {
    x,
    y,
    width: Math.max(...xValues) - x,
    height: Math.max(...yValues) - y,
  };
};

export const isDot = stroke => {
  const { width, height } = getStrokeBounds([stroke]);
  return Math.hypot(width, height) < MIN_LINE_LENGTH;
};
