import { addToDay } from '../domain/days';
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

const formatDayAndMonth = createDayFormatter({
  day: 'numeric',
  month: 'short',
});

export const formatMonth = createDayFormatter({
  month: 'long',
  year: 'numeric',
});

export const formatWeekday = createDayFormatter({ weekday: 'short' });

export const formatDayNumber = day => String(new Date(day).getUTCDate());

/** 1 is Monday and 7 is Sunday. */
export const formatIsoWeekday = weekday =>
  formatWeekday(addToDay(MONDAY, weekday - 1));

export const formatRange = (start, end) =>
  i18next.t('calendar.range', { start, end });

export const formatDayRange = days =>
  formatRange(formatDayAndMonth(days[0]), formatDayAndMonth(days.at(-1)));
