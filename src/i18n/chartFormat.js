import { formatNumber } from './format';
import i18next from './index';

// Hermes on iOS lacks Intl's compact notation.
const MAGNITUDES = [
  { name: 'trillions', factor: 1e12 },
  { name: 'billions', factor: 1e9 },
  { name: 'millions', factor: 1e6 },
  { name: 'thousands', factor: 1e3 },
];

const SHARE_FORMAT = new Intl.NumberFormat(undefined, { style: 'percent' });

const roundToThreeDigits = value => Number(value.toPrecision(3));

/** "12.3k". */
export const formatCompactNumber = value => {
  const rounded = roundToThreeDigits(value);
  const magnitude = MAGNITUDES.find(
    ({ factor }) => Math.abs(rounded) >= factor,
  );
  return magnitude
    ? i18next.t(`dashboards.magnitudes.${magnitude.name}`, {
        number: formatNumber(rounded / magnitude.factor),
      })
    : formatNumber(rounded);
};

/** "41.6", "12,345" or "1.23M". */
export const formatFigure = value =>
  Math.abs(value) >= 100 && Math.abs(value) < 1e6
    ? formatNumber(Math.round(value))
    : formatCompactNumber(value);

/** "12,345.68" or "0.00475". */
export const formatPreciseNumber = value =>
  formatNumber(
    Math.abs(value) < 1 ? roundToThreeDigits(value) : Number(value.toFixed(2)),
  );

/** "62%" for 0.62. */
export const formatShare = share => SHARE_FORMAT.format(share);
