const drawLogo = ({ width, height, color, text }) => {
  const canvas = Object.assign(document.createElement('canvas'), {
    width,
    height,
  });
  const context = canvas.getContext('2d');
  const markSize = Math.min(width, height);
  context.fillStyle = color;
  context.strokeStyle = color;
  context.lineWidth = markSize * 0.18;
  context.ellipse(
    markSize / 2,
    height / 2,
    markSize * 0.36,
    height * 0.36,
    0,
    0,
    2 * Math.PI,
  );
  context.stroke();
  context.font = `bold ${height * 0.62}px sans-serif`;
  context.textBaseline = 'middle';
  context.fillText(text, markSize * 1.1, height * 0.53);
  return canvas.toDataURL('image/png').split(',')[1];
};

/** A ring and `text` on transparency, as a file for Playwright's file chooser. */
export const createLogoFile = async (page, options) => {
  const pngBase64 = await page.evaluate(drawLogo, {
    width: 600,
    height: 600,
    color: '#B3202C',
    text: '',
    ...options,
  });
  return {
    name: 'logo.png',
    mimeType: 'image/png',
    buffer: Buffer.from(pngBase64, 'base64'),
  };
};

export const WHITE_WORDMARK = {
  width: 1600,
  height: 400,
  color: '#FFFFFF',
  text: 'Orbit',
};

export const TEXT_FILE = {
  name: 'logo.png',
  mimeType: 'image/png',
  buffer: Buffer.from('This is not a picture.'),
};
