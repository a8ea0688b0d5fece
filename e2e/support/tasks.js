import moment from 'moment';
import { requestApi } from './api';

/** A context in which the app's local times equal those of `buildUtcPeriod`. */
export const UTC_CONTEXT = { timezoneId: 'UTC' };

export const buildUtcPeriod = (startTime, endTime, day = moment.utc()) => ({
  start: `${day.format('YYYY-MM-DD')}T${startTime}:00Z`,
  end: `${day.format('YYYY-MM-DD')}T${endTime}:00Z`,
});

/** The manager assigns a task to the field user. */
export const createTask = ({ manager, fieldUser }, attributes) =>
  requestApi('POST', '/tasks', {
    token: manager.token,
    body: {
      title: 'Promotion audit',
      assigneeIds: [fieldUser.id],
      ...buildUtcPeriod('09:00', '10:00'),
      ...attributes,
    },
  });

export const listTasks = async ({ manager }) =>
  (await requestApi('GET', '/tasks', { token: manager.token })).items;
