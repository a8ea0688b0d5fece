import moment from 'moment';
import { clampDay } from './dataViews/dayRanges';
import { addToDay, getDay } from './days';

export const REPORT_CONTENT_TYPES = {
  pdf: 'application/pdf',
  xlsx: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
  docx: 'application/vnd.openxmlformats-officedocument.wordprocessingml.document',
};
export const REPORT_FORMATS = Object.keys(REPORT_CONTENT_TYPES);
export const REPORT_FREQUENCIES = ['daily', 'weekly', 'monthly'];
export const MAX_LAYOUT_NAME_LENGTH = 120;
export const MAX_COLUMN_LABEL_LENGTH = 300;

const CALENDAR_PERIODS = {
  today: { unit: 'day', offset: 0 },
  thisWeek: { unit: 'week', offset: 0 },
  lastWeek: { unit: 'week', offset: -1 },
  thisMonth: { unit: 'month', offset: 0 },
  lastMonth: { unit: 'month', offset: -1 },
  thisYear: { unit: 'year', offset: 0 },
};
export const REPORT_PERIODS = Object.keys(CALENDAR_PERIODS);

export const getPeriodRange = (period, today) => {
  const { unit, offset } = CALENDAR_PERIODS[period];
  const day = addToDay(today, offset, unit);
  const calendarUnit = unit === 'week' ? 'isoWeek' : unit;
  return {
    from: getDay(moment(day).startOf(calendarUnit)),
    to: getDay(moment(day).endOf(calendarUnit)),
  };
};

/** Completes a range in which either end may be undefined. Without both, it is the current month. */
export const getInitialRange = ({ from, to }, today) => {
  if (from) {
    return { from, to: to ?? clampDay(today, { from }) };
  }
  const month = getPeriodRange('thisMonth', to ?? today);
  return { from: month.from, to: to ?? month.to };
};

/** Sets `from` or `to`. The other end moves too if the range would be reversed. */
export const setRangeEnd = (range, endName, day) => {
  const newRange = { ...range, [endName]: day };
  return newRange.from <= newRange.to ? newRange : { from: day, to: day };
};

export const isReportUnfinished = ({ status }) =>
  status === 'pending' || status === 'running';

export const isSizeRefusal = errorCode =>
  [
    'report_too_many_submissions',
    'report_too_many_media',
    'report_too_much_text',
  ].includes(errorCode);

/** The job's status, or `removed` after an erasure, or `locked` after the loss of a right. */
export const getReportState = ({ status, errorCode, fileUrl }) => {
  if (errorCode === 'report_erased') {
    return 'removed';
  }
  return status === 'ready' && !fileUrl ? 'locked' : status;
};

/** All columns for the layout editor: those of `layoutColumns` first. Without it, all are selected. */
export const buildEditableColumns = (columns, layoutColumns) => {
  const columnsByKey = new Map(columns.map(column => [column.key, column]));
  const selectedColumns =
    layoutColumns ?? columns.map(({ key }) => ({ key, label: '' }));
  const selectedKeys = new Set(selectedColumns.map(({ key }) => key));

  return [
    ...selectedColumns.map(({ key, label }) => ({
      ...columnsByKey.get(key),
      customLabel: label,
      isSelected: true,
    })),
    ...columns
      .filter(({ key }) => !selectedKeys.has(key))
      .map(column => ({ ...column, customLabel: '', isSelected: false })),
  ];
};

export const buildLayoutColumns = editableColumns =>
  editableColumns
    .filter(column => column.isSelected)
    .map(({ key, customLabel }) => ({ key, label: customLabel }));
