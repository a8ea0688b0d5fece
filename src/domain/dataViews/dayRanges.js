import moment from 'moment';
import { addToDay, getDay } from '../days';

const formatsByTimeZone = {};

/** The YYYY-MM-DD day of an instant in an IANA time zone. */
export const getDayInZone = (instant, timeZone) => {
  formatsByTimeZone[timeZone] ??= new Intl.DateTimeFormat('en-US', {
    timeZone,
    year: 'numeric',
    month: '2-digit',
    day: '2-digit',
  });
  const [month, day, year] = formatsByTimeZone[timeZone]
    .format(new Date(instant))
    .split('/');
  return `${year}-${month}-${day}`;
};

export const listRangePresets = today => {
  const getFirstDay = unit => getDay(moment(today).startOf(unit));

  return [
    { id: 'any', from: undefined, to: undefined },
    { id: 'today', from: today, to: today },
    { id: 'last7Days', from: addToDay(today, -6), to: today },
    { id: 'last30Days', from: addToDay(today, -29), to: today },
    { id: 'thisMonth', from: getFirstDay('month'), to: today },
    { id: 'thisYear', from: getFirstDay('year'), to: today },
  ];
};

/** The day of the range that is closest to `day`. Either end may be undefined. */
export const clampDay = (day, { from, to }) => {
  if (from && day < from) {
    return from;
  }
  return to && day > to ? to : day;
};

export const intersectDayRange = ({ from, to }, day) => ({
  from: clampDay(day, { from }),
  to: clampDay(day, { to }),
});
