import { colord } from 'colord';
import { areDistinguishable, findReadableShade } from './contrast';

export const CHART_COLOR_COUNT = 8;
export const MIN_SERIES_CONTRAST = { light: 1.8, dark: 3 };
const MIN_HUE_DIFFERENCE_DEGREES = 20;

// In order of preference. There are spares, because those near a brand colour are skipped.
const SERIES_PALETTE = [
  '#1FA89A',
  '#8659D6',
  '#E0527E',
  '#6B7688',
  '#74AD2F',
  '#4DB2F0',
  '#96582A',
  '#D9B310',
  '#D63A22',
  '#1F6FD6',
  '#EE9BDB',
  '#1C7038',
  '#F28A3C',
  '#B9B2A3',
];

const haveSimilarHue = (first, second) => {
  const difference = Math.abs(colord(first).hue() - colord(second).hue());
  return Math.min(difference, 360 - difference) < MIN_HUE_DIFFERENCE_DEGREES;
};

/** Two shades of one hue are the hardest to tell apart, so those of a brand colour come last. */
const sortPalette = brandColors => {
  const hasBrandHue = color =>
    brandColors.some(other => haveSimilarHue(color, other));
  return [
    ...SERIES_PALETTE.filter(color => !hasBrandHue(color)),
    ...SERIES_PALETTE.filter(hasBrandHue),
  ];
};

/** Distinguishable series colours that show on `surface`. `brandColors` come first. */
export const deriveChartColors = (brandColors, surface, mode) => {
  const chartColors = [];
  for (const color of [...brandColors, ...sortPalette(brandColors)]) {
    const shade = findReadableShade(
      color,
      [surface],
      MIN_SERIES_CONTRAST[mode],
    );
    if (chartColors.every(other => areDistinguishable(shade, other))) {
      chartColors.push(shade);
    }
  }
  return chartColors.slice(0, CHART_COLOR_COUNT);
};
