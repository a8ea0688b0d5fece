import moment from 'moment';
import { v5 as deriveUuid } from 'uuid';
import i18next from '../../i18n';
import { formatTime } from '../../i18n/format';
import { selectReminderMinutes } from '../../store/selectors/notifications';
import { selectOwnTasks } from '../../store/selectors/tasks';
import { createUserThunk } from '../userScope';
import { buildChannel, changeLocalNotifications } from './localNotifications';

// iOS keeps at most 64 scheduled notifications, and Notifee on Android 50.
const MAX_REMINDER_COUNT = 48;
// Scheduling fails if the timestamp passes during the call.
const MIN_DELAY_MS = 5000;

const buildReminder = (task, { reminderMinutes, userId }) => {
  const { placeName, start, title } = task;
  const bodyKey = placeName ? 'bodyWithPlace' : 'body';
  const content = {
    channel: buildChannel('reminders'),
    title,
    body: i18next.t(`notifications.reminder.${bodyKey}`, {
      time: formatTime(start),
      placeName,
    }),
    data: { kind: 'taskReminder', subjectId: task.id, userId },
    timestamp: moment(start).subtract(reminderMinutes, 'minutes').valueOf(),
  };

  // The id derives from the content, so comparing ids finds every changed reminder.
  return {
    ...content,
    id: deriveUuid(JSON.stringify(content), deriveUuid.URL),
  };
};

const listReminders = (scope, tasks) => {
  const reminderMinutes = selectReminderMinutes(scope.getState());
  if (reminderMinutes === 0) {
    return [];
  }
  return tasks
    .filter(task => task.status === 'planned' && moment().isBefore(task.start))
    .sort((first, second) => Date.parse(first.start) - Date.parse(second.start))
    .slice(0, MAX_REMINDER_COUNT)
    .map(task =>
      buildReminder(task, { reminderMinutes, userId: scope.userId }),
    );
};

/** Makes the phone's scheduled reminders match `tasks`, which are all of the user's own. */
export const scheduleTaskReminders = (scope, tasks) =>
  changeLocalNotifications(scope, async notifications => {
    const reminders = listReminders(scope, tasks);
    const scheduledIds = await notifications.listScheduledIds();

    for (const id of scheduledIds) {
      if (!reminders.some(reminder => reminder.id === id)) {
        await notifications.cancelNotification(id);
      }
    }

    for (const reminder of reminders) {
      const isUpcoming = reminder.timestamp > Date.now() + MIN_DELAY_MS;
      if (isUpcoming && !scheduledIds.includes(reminder.id)) {
        await notifications.scheduleNotification(reminder);
      }
    }
  });

export const updateTaskReminders = scope =>
  scheduleTaskReminders(scope, selectOwnTasks(scope.getState()));

export const rescheduleReminders = createUserThunk(updateTaskReminders);
