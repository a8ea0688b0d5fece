import i18next from '../../i18n';
import { formatNumber, formatPair } from '../../i18n/format';

const getColumnLabel = (columns, key) =>
  columns.find(column => column.key === key)?.label ?? key;

/** The paths in a file error's `fieldErrors` are "columns.<key>" or "rows.<number>". */
export const getFileErrorMessage = ({ code, fieldErrors = {} }, columns) => {
  const labels = Object.keys(fieldErrors).map(path =>
    getColumnLabel(columns, path.split('.').at(-1)),
  );
  return i18next.t([`errors.${code}`, 'errors.unknown'], {
    labels:
      labels.length > 0 &&
      labels.reduce((first, second) => formatPair(first, second)),
  });
};

/** A code that is particular to one import has its text in that area's errors file. */
export const getRowErrorMessage = (error, columns) =>
  i18next.t(
    [
      `imports.rowErrors.${error.code}`,
      `errors.${error.code}`,
      'imports.rowErrors.invalid_value',
    ],
    {
      column: getColumnLabel(columns, error.column),
      value: error.value,
      otherRowNumber: error.otherRowNumber,
    },
  );

export const formatCount = (key, count) =>
  i18next.t(key, { count, number: formatNumber(count) });
