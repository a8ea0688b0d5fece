const createCanvas = ({ width, height }) =>
  Object.assign(document.createElement('canvas'), { width, height });

export const loadImage = async uri => {
  const image = Object.assign(new Image(), { src: uri });
  await image.decode();
  return image;
};

/** Resolves to a blob URL, the browser's counterpart of a temporary file. */
export const saveCanvas = async (canvas, contentType) =>
  URL.createObjectURL(
    await new Promise(resolve => canvas.toBlob(resolve, contentType)),
  );

/** Stretches `sources` over each other at `size`, and saves the result. */
export const saveLayers = (sources, size, contentType) => {
  const canvas = createCanvas(size);
  for (const source of sources) {
    canvas.getContext('2d').drawImage(source, 0, 0, size.width, size.height);
  }
  return saveCanvas(canvas, contentType);
};

/** `rectangle` is `[x, y, width, height]`. */
export const fillRectangle = (context, fill, rectangle, radii = 0) => {
  context.fillStyle = fill;
  context.beginPath();
  context.roundRect(...rectangle, radii);
  context.fill();
};

/** `ellipse` is `[x, y, radiusX, radiusY]`. */
export const fillEllipse = (context, fill, ellipse) => {
  context.fillStyle = fill;
  context.beginPath();
  context.ellipse(...ellipse, 0, 0, 2 * Math.PI);
  context.fill();
};

export const fillText = (context, fill, text, [x, y, fontSize]) => {
  context.fillStyle = fill;
  context.font = `${fontSize}px Inter-Bold, sans-serif`;
  context.textAlign = 'center';
  context.fillText(text, x, y);
};

/** `line` is `[startX, startY, endX, endY]`. The colours are spaced evenly along it. */
export const createGradient = (context, line, colors) => {
  const gradient = context.createLinearGradient(...line);
  colors.forEach((color, index) =>
    gradient.addColorStop(index / (colors.length - 1), color),
  );
  return gradient;
};
