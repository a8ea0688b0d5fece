import moment from 'moment';
import { v4 as generateUuid } from 'uuid';

/** Local times as HH:mm, on the day that is `dayOffset` days from today. */
export const buildPeriod = (startTime, endTime, dayOffset = 0) => ({
  start: moment(startTime, 'HH:mm').add(dayOffset, 'days').toISOString(),
  end: moment(endTime, 'HH:mm').add(dayOffset, 'days').toISOString(),
});

/** A planned task for `user` that lasts all of today. */
export const buildTask = (user, attributes) => ({
  id: generateUuid(),
  orgId: user.orgId,
  title: 'Promotion audit',
  notes: '',
  assigneeIds: [user.id],
  templateId: null,
  placeId: null,
  placeName: null,
  placeAddress: null,
  lat: null,
  lng: null,
  ...buildPeriod('00:00', '24:00'),
  recurrence: null,
  status: 'planned',
  completedBy: null,
  submissionId: null,
  createdBy: user.id,
  updatedAt: new Date().toISOString(),
  ...attributes,
});

/** Adds a task for a TestPhone's user to its fake API. */
export const addTask = (phone, attributes) => {
  const task = buildTask(phone.user, attributes);
  phone.api.data.tasks.push(task);
  return task;
};
