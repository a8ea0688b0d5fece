import { addToDay } from '../domain/days';
import { formatDate, preventLineBreaks } from './format';
import i18next from './index';

const MONDAY = '2024-01-01';

// `new Date` reads a YYYY-MM-DD day as midnight in UTC.
const createDayFormatter = options => {
  const format = new Intl.DateTimeFormat(undefined, {
    ...options,
    timeZone: 'UTC',
  });
  return day => format.format(new Date(day));
};

export const formatDayAndMonth = createDayFormatter({
  day: 'numeric',
  month: 'short',
});

export const formatShortMonth = createDayFormatter({ month: 'short' });

export const formatMonth = createDayFormatter({
  month: 'long',
  year: 'numeric',
});

export const formatWeekday = createDayFormatter({ weekday: 'short' });

export const formatWeekdayAndDay = createDayFormatter({
  weekday: 'short',
  day: 'numeric',
  month: 'short',
});

export const formatDayNumber = day => String(new Date(day).getUTCDate());

/** 1 is Monday and 7 is Sunday. */
export const formatIsoWeekday = weekday =>
  formatWeekday(addToDay(MONDAY, weekday - 1));

export const formatRange = (start, end) =>
  i18next.t('calendar.range', { start, end });

export const formatDayRange = ({ from, to }, formatDay = formatDate) =>
  from === to
    ? formatDay(from)
    : formatRange(
        preventLineBreaks(formatDay(from)),
        preventLineBreaks(formatDay(to)),
      );

/** "4 Jan – 10 Jan". */
export const formatWeek = days =>
  formatDayRange({ from: days[0], to: days.at(-1) }, formatDayAndMonth);
