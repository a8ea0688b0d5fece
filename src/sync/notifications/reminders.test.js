import moment from 'moment';
import TestPhone, { advanceTime } from '../../../dev/testing/TestPhone';
import { savePreferences } from '../../store/preferencesSlice';
import { signOut } from '../session';
import { createUserThunk } from '../userScope';
import { clearNotificationsIfSignedOut } from './localNotifications';
import { scheduleTaskReminders } from './reminders';

const getTimeAfter = minutes => moment().add(minutes, 'minutes');

const buildTask = ({ startsInMinutes = 60, ...attributes } = {}) => ({
  id: 'task',
  title: 'Promotion audit',
  placeName: 'Quayside Market',
  status: 'planned',
  start: getTimeAfter(startsInMinutes).toISOString(),
  ...attributes,
});

let phone;

const scheduleReminders = tasks =>
  phone.dispatch(createUserThunk(scheduleTaskReminders)(tasks));

const listReminders = () => phone.device.notifications.listScheduled();

beforeEach(async () => {
  phone = await TestPhone.createSignedIn();
});

test('schedules a reminder 15 minutes before a task starts', async () => {
  await scheduleReminders([buildTask()]);

  expect(listReminders()).toMatchObject([
    {
      title: 'Promotion audit',
      body: expect.stringMatching(/^Starts at .+, Quayside Market$/),
      timestamp: getTimeAfter(45).valueOf(),
    },
  ]);
});

test('moves the reminder with its task', async () => {
  await scheduleReminders([buildTask()]);

  await scheduleReminders([buildTask({ startsInMinutes: 120 })]);

  expect(listReminders()).toMatchObject([
    { timestamp: getTimeAfter(105).valueOf() },
  ]);
});

test.each(['inProgress', 'done', 'cancelled'])(
  'cancels the reminder of a task that becomes %s',
  async status => {
    await scheduleReminders([buildTask()]);

    await scheduleReminders([buildTask({ status })]);

    expect(listReminders()).toEqual([]);
  },
);

test('keeps a due reminder that the system is late to show', async () => {
  const task = buildTask({ startsInMinutes: 16 });
  await scheduleReminders([task]);
  await advanceTime(120000);

  await scheduleReminders([task]);

  expect(listReminders()).toHaveLength(1);
});

test('skips a reminder whose time has passed, and schedules the later ones', async () => {
  await scheduleReminders([
    buildTask({ startsInMinutes: 10 }),
    buildTask({ title: 'Later' }),
  ]);

  expect(listReminders()).toMatchObject([{ title: 'Later' }]);
});

test('schedules only the nearest 48 reminders', async () => {
  const tasks = Array.from({ length: 60 }, (_, index) =>
    buildTask({ startsInMinutes: 119 - index }),
  );

  await scheduleReminders(tasks);

  expect(listReminders()).toHaveLength(48);
  expect(listReminders()[0].timestamp).toBe(getTimeAfter(45).valueOf());
});

test('schedules nothing when reminders are turned off', async () => {
  await phone.dispatch(savePreferences({ reminderMinutes: 0 }));

  await scheduleReminders([buildTask()]);

  expect(listReminders()).toEqual([]);
});

test('leaves no reminder when the user signs out during scheduling', async () => {
  await scheduleReminders([buildTask()]);

  await Promise.all([
    scheduleReminders([buildTask({ startsInMinutes: 120 })]),
    phone.dispatch(signOut()),
    phone.dispatch(clearNotificationsIfSignedOut()),
  ]);

  expect(listReminders()).toEqual([]);
});
