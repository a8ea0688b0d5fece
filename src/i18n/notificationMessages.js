import moment from 'moment';
import { formatWeekdayAndDay } from './chartFormat';
import { formatPair, formatTime } from './format';
import i18next from './index';

/** The line under a notification's title. It names the date, because "Tomorrow" would go stale. */
export const getNotificationMessage = ({ kind, details }) => {
  const { start, occurrenceCount = 1, format } = details;

  if (start) {
    const day = moment(start).format('YYYY-MM-DD');
    return i18next.t(`notifications.messages.${kind}`, {
      count: occurrenceCount,
      start: formatPair(formatWeekdayAndDay(day), formatTime(start)),
    });
  }
  return format
    ? i18next.t('notifications.messages.reportReady', {
        fileFormat: format.toUpperCase(),
      })
    : i18next.t(`notifications.kinds.${kind}`);
};
