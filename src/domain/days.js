import moment from 'moment';

// A day is a YYYY-MM-DD string in the phone's time zone. Weeks start on Monday.

export const getDay = value => moment(value).format('YYYY-MM-DD');

/** `unit` is day, week or month. */
export const addToDay = (day, count, unit = 'day') =>
  getDay(moment(day).add(count, unit));

/** The days of the day, week or month that contains `day`. */
export const listDays = (day, unit) => {
  const period = unit === 'week' ? 'isoWeek' : unit;
  const firstDay = moment(day).startOf(period);
  const dayCount = moment(day).endOf(period).diff(firstDay, 'days') + 1;
  return Array.from({ length: dayCount }, (_, index) =>
    addToDay(firstDay, index),
  );
};
