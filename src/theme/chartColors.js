import { areDistinguishable, findReadableShade } from './contrast';

export const CHART_COLOR_COUNT = 8;
export const MIN_SERIES_CONTRAST = { light: 1.8, dark: 3 };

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

/** Distinguishable series colours that show on `surface`. `brandColors` come first. */
export const deriveChartColors = (brandColors, surface, mode) => {
  const chartColors = [];
  for (const color of [...brandColors, ...SERIES_PALETTE]) {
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
