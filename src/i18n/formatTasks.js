import moment from 'moment';
import {
  formatDate,
  formatPair,
  formatRelativeDay,
  formatTime,
  formatTimestamp,
} from './format';
import { formatIsoWeekday, formatRange } from './formatDays';
import i18next from './index';

const isWithinOneDay = ({ start, end }) => moment(start).isSame(end, 'day');

/** Joins the parts that are not empty. */
export const formatParts = parts => {
  const [firstPart = '', ...otherParts] = parts.filter(Boolean);
  return otherParts.reduce((text, part) => formatPair(text, part), firstPart);
};

/** "09:00 – 10:00", with both days if they differ. */
export const formatTimeRange = period => {
  const formatBound = isWithinOneDay(period) ? formatTime : formatTimestamp;
  return formatRange(formatBound(period.start), formatBound(period.end));
};

/** "Today, 09:00 – 10:00". */
export const formatPeriod = period =>
  isWithinOneDay(period)
    ? formatPair(formatRelativeDay(period.start), formatTimeRange(period))
    : formatTimeRange(period);

export const formatRecurrence = ({ frequency, weekdays, until }) =>
  i18next.t(`tasks.recurrence.${frequency}`, {
    weekdays: formatParts([...weekdays].sort().map(formatIsoWeekday)),
    until: formatDate(until),
  });

export const formatAssignees = (task, namesById) =>
  formatParts(task.assigneeIds.map(id => namesById[id]));
