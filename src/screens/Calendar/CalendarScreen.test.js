import { act, fireEvent, screen } from '@testing-library/react-native';
import moment from 'moment';
import { throwNetworkError } from '../../../dev/fakeApi';
import {
  enterText,
  pressElement,
  renderApp,
  settleApp,
} from '../../../dev/testing/renderApp';
import { addTask, buildPeriod } from '../../../dev/testing/taskBuilders';
import TestPhone from '../../../dev/testing/TestPhone';
import { getDay } from '../../domain/days';

const openCalendar = async (rights = ['planTasks']) => {
  const phone = await TestPhone.create({ user: { rights } });
  const colleague = phone.addUser({ displayName: 'Tom Becker' });
  const task = addTask(phone, buildPeriod('09:00', '10:00'));
  addTask(phone, { title: 'Price check', assigneeIds: [colleague.id] });
  await phone.signIn(phone.user);
  await renderApp(phone);
  await pressElement('Calendar');
  fireEvent(screen.getByTestId('timeline'), 'layout', {
    nativeEvent: { layout: { width: 390, height: 600 } },
  });
  return { phone, task };
};

const moveTaskLater = () => {
  fireEvent(screen.getByLabelText(/^Promotion audit/), 'accessibilityAction', {
    nativeEvent: { actionName: 'later' },
  });
  return settleApp();
};

test('an accessibility action reschedules a task', async () => {
  const { task } = await openCalendar();

  await moveTaskLater();

  expect(task).toMatchObject(buildPeriod('09:15', '10:15'));
});

test('a failed move puts the task back and shows the reason', async () => {
  const { phone } = await openCalendar();
  phone.api.interceptRequests('', throwNetworkError);

  await moveTaskLater();

  expect(screen.getByLabelText(/^Promotion audit.*9:00/)).toBeOnTheScreen();
  expect(screen.getByText("Can't reach the server")).toBeOnTheScreen();
});

test('a user without planTasks cannot move a task', async () => {
  const { task } = await openCalendar(['fillForms']);

  await moveTaskLater();

  expect(task).toMatchObject(buildPeriod('09:00', '10:00'));
});

test('the filter hides the tasks of other people', async () => {
  await openCalendar();

  await pressElement('Filter by person');
  await pressElement('Tom Becker', 'checkbox');
  await pressElement('Done');

  expect(screen.getByLabelText(/^Price check/)).toBeOnTheScreen();
  expect(screen.queryByLabelText(/^Promotion audit/)).toBeNull();
});

test('the month’s agenda shows the user’s cached tasks offline', async () => {
  const { phone } = await openCalendar();
  await act(() => phone.setOnline(false));

  await pressElement('Month', 'tab');

  expect(screen.getByText('Promotion audit')).toBeOnTheScreen();
  expect(screen.queryByText('Price check')).toBeNull();
});

test('the team view lists the tasks of a person’s day', async () => {
  await openCalendar();
  await pressElement('Team', 'tab');

  await pressElement(/^Tom Becker, .*, 1 task/);

  expect(screen.getByText('Price check')).toBeOnTheScreen();
  expect(screen.queryByText('Promotion audit')).toBeNull();
});

test('a free day in the team view plans a task for that person and day', async () => {
  const { phone } = await openCalendar();
  await pressElement('Team', 'tab');
  await pressElement('Next week');

  await pressElement(/^Tom Becker, Wednesday/);
  await enterText('Title', 'Range review');
  await pressElement('Create task');

  const [, colleagueTask, newTask] = phone.api.data.tasks;
  expect(newTask.assigneeIds).toEqual(colleagueTask.assigneeIds);
  expect(getDay(newTask.start)).toBe(
    getDay(moment().add(1, 'week').isoWeekday(3)),
  );
});

test('the team view shows nobody else as free while offline', async () => {
  const { phone } = await openCalendar();
  await pressElement('Team', 'tab');

  await act(() => phone.setOnline(false));

  expect(screen.getByText('1 task, 1 h')).toBeOnTheScreen();
  expect(screen.queryByText('Tom Becker')).toBeNull();
});

test('offers no team view without planTasks or viewAll', async () => {
  await openCalendar(['fillForms']);

  expect(screen.queryByRole('tab', { name: 'Team' })).toBeNull();
});
