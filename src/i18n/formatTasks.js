import moment from 'moment';
import {
  formatDate,
  formatNumber,
  formatPair,
  formatRelativeDay,
  formatTime,
  formatTimestamp,
} from './format';
import { formatIsoWeekday, formatRange } from './formatDays';
import i18next from './index';

const MINUTES_PER_HOUR = 60;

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

/** "45 min" or "7.5 h". */
export const formatMinutes = minuteCount =>
  minuteCount < MINUTES_PER_HOUR
    ? i18next.t('tasks.minutes', {
        number: formatNumber(Math.round(minuteCount)),
      })
    : i18next.t('tasks.hours', {
        number: formatNumber(
          Number((minuteCount / MINUTES_PER_HOUR).toFixed(1)),
        ),
      });

export const formatRecurrence = ({ frequency, weekdays, until }) =>
  i18next.t(`tasks.recurrence.${frequency}`, {
    weekdays: formatParts([...weekdays].sort().map(formatIsoWeekday)),
    until: formatDate(until),
  });

export const formatAssignees = (task, namesById) =>
  formatParts(task.assigneeIds.map(id => namesById[id]));
