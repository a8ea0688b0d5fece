import {
  formatCompactNumber,
  formatFigure,
  formatPreciseNumber,
} from './chartFormat';

test.each([
  [0, '0', '0', '0'],
  [0.004751, '0.00475', '0.00475', '0.00475'],
  [41.649, '41.6', '41.6', '41.65'],
  [-12345.678, '-12.3k', '-12,346', '-12,345.68'],
  [999999, '1M', '999,999', '999,999'],
  [2345678901, '2.35bn', '2.35bn', '2,345,678,901'],
])('formats %d as %s, %s and %s', (value, ...expectedTexts) => {
  const formatters = [formatCompactNumber, formatFigure, formatPreciseNumber];

  expect(formatters.map(formatValue => formatValue(value))).toEqual(
    expectedTexts,
  );
});
