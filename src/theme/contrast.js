import { colord, extend } from 'colord';
import a11yPlugin from 'colord/plugins/a11y';
import labPlugin from 'colord/plugins/lab';
import { BLACK, NEUTRAL_COLORS, WHITE } from './tokens';

extend([a11yPlugin, labPlugin]);

const MIN_TEXT_CONTRAST = 4.5;
// CIEDE2000, on colord's scale of 0 to 1.
const MIN_COLOR_DIFFERENCE = 0.14;
const LIGHTNESS_STEP = 0.02;
const MAX_ACHROMATIC_CHANNEL_RANGE = 20;

export const getContrast = (first, second) => colord(first).contrast(second);

export const areDistinguishable = (first, second) =>
  colord(first).delta(second) >= MIN_COLOR_DIFFERENCE;

/** Whether `color` is white, black or nearly grey. */
export const isAchromatic = color => {
  const { r, g, b } = colord(color).toRgb();
  return Math.max(r, g, b) - Math.min(r, g, b) <= MAX_ACHROMATIC_CHANNEL_RANGE;
};

/** `color` at `opacity` over `base`, as an opaque colour. */
export const blendColors = (color, base, opacity) => {
  const top = colord(color).toRgb();
  const bottom = colord(base).toRgb();
  const blendChannel = channel =>
    top[channel] * opacity + bottom[channel] * (1 - opacity);
  return colord({
    r: blendChannel('r'),
    g: blendChannel('g'),
    b: blendChannel('b'),
  }).toHex();
};

/** Black reaches 4.5:1 on every fill on which white does not. */
export const getTextColorOn = fill =>
  [WHITE, NEUTRAL_COLORS.light.text].find(
    color => getContrast(color, fill) >= MIN_TEXT_CONTRAST,
  ) ?? BLACK;

/** The shade nearest to `color` that has `minContrast` on all `backgrounds`. */
export const findReadableShade = (
  color,
  backgrounds,
  minContrast = MIN_TEXT_CONTRAST,
) => {
  const direction = getTextColorOn(backgrounds[0]) === WHITE ? 1 : -1;
  for (let amount = 0; amount < 1; amount += LIGHTNESS_STEP) {
    const shade = colord(color)
      .lighten(direction * amount)
      .toHex();
    if (
      backgrounds.every(
        background => getContrast(shade, background) >= minContrast,
      )
    ) {
      return shade;
    }
  }
  return direction === 1 ? WHITE : BLACK;
};
