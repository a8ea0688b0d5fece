import moment from 'moment';
import i18next from './index';

// An undefined locale selects the phone's own.
const createDateFormat = options =>
  new Intl.DateTimeFormat(undefined, { ...options, timeZone: 'UTC' });

const NUMBER_FORMAT = new Intl.NumberFormat(undefined, {
  maximumFractionDigits: 10,
});
const HOUR_FORMAT = createDateFormat({ hour: 'numeric' });
const IS_12_HOUR_CLOCK = HOUR_FORMAT.resolvedOptions().hour12;
const TIME_FORMAT = createDateFormat({
  hour: IS_12_HOUR_CLOCK ? 'numeric' : '2-digit',
  minute: '2-digit',
});
const DATE_FORMAT = createDateFormat({
  day: 'numeric',
  month: 'short',
  year: 'numeric',
});
const SHORT_DAY_FORMAT = createDateFormat({
  weekday: 'short',
  day: 'numeric',
  month: 'short',
});
const LONG_DAY_FORMAT = createDateFormat({
  weekday: 'long',
  day: 'numeric',
  month: 'long',
});
const RELATIVE_DAY_KEYS = {
  '-1': 'common.yesterday',
  0: 'common.today',
  1: 'common.tomorrow',
};

/**
 * Formats the wall-clock time of a moment, Date or ISO string. The formatters are fixed to
 * UTC because a cached one would otherwise keep its time zone after the phone changes zone.
 */
const formatWallClock = (format, value) =>
  format.format(moment(value).utcOffset(0, true).toDate());

export const preventLineBreaks = text => text.replace(/\s/g, '\u00a0');

export const formatNumber = number => NUMBER_FORMAT.format(number);

export const formatPair = (first, second) =>
  i18next.t('common.pair', { first, second });

/** "05:30" or "5:30 AM". */
export const formatTime = value =>
  preventLineBreaks(formatWallClock(TIME_FORMAT, value));

/** "09:00" or "9 AM" for hour=9. */
export const formatHour = hour =>
  (IS_12_HOUR_CLOCK ? HOUR_FORMAT : TIME_FORMAT).format(
    moment.utc({ hour }).toDate(),
  );

export const formatDate = value => formatWallClock(DATE_FORMAT, value);

export const formatLongDay = value => formatWallClock(LONG_DAY_FORMAT, value);

/** "Today", "Yesterday", "Tomorrow", or the date. */
export const formatRelativeDay = value => {
  const dayOffset = moment(value)
    .startOf('day')
    .diff(moment().startOf('day'), 'days');
  if (dayOffset in RELATIVE_DAY_KEYS) {
    return i18next.t(RELATIVE_DAY_KEYS[dayOffset]);
  }
  return moment().isSame(value, 'year')
    ? formatWallClock(SHORT_DAY_FORMAT, value)
    : formatDate(value);
};

/** "Today, 09:12". */
export const formatTimestamp = value =>
  formatPair(formatRelativeDay(value), formatTime(value));

/** The time for today, and the day otherwise. */
export const formatShortTimestamp = value =>
  moment().isSame(value, 'day') ? formatTime(value) : formatRelativeDay(value);

/** "just now", "5 min ago", or the timestamp. */
export const formatElapsedTime = (value, now) => {
  const minuteCount = moment(now).diff(value, 'minutes');
  if (minuteCount < 1) {
    return i18next.t('common.justNow');
  }
  return minuteCount < 60
    ? i18next.t('common.minutesAgo', { count: minuteCount })
    : formatTimestamp(value);
};
