import { getDay } from '../domain/days';
import { formatPair, formatTime } from './format';
import { formatWeekdayAndDay } from './formatDays';
import i18next from './index';

/** The line under a notification's title. It names the date, because "Tomorrow" would go stale. */
export const getNotificationMessage = ({ kind, details }) => {
  const { start, occurrenceCount = 1, format } = details;

  if (start) {
    return i18next.t(`notifications.messages.${kind}`, {
      count: occurrenceCount,
      start: formatPair(formatWeekdayAndDay(getDay(start)), formatTime(start)),
    });
  }
  return format
    ? i18next.t(`notifications.messages.${kind}`, {
        fileFormat: i18next.t(`reports.formats.${format}`),
      })
    : i18next.t(`notifications.kinds.${kind}`);
};
