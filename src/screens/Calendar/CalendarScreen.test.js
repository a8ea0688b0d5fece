import { act, fireEvent, screen } from '@testing-library/react-native';
import { throwNetworkError } from '../../../dev/fakeApi';
import {
  pressElement,
  renderApp,
  settleApp,
} from '../../../dev/testing/renderApp';
import { addTask, buildPeriod } from '../../../dev/testing/taskBuilders';
import TestPhone from '../../../dev/testing/TestPhone';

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

  expect(screen.getByLabelText(/^Promotion audit.*09:00/)).toBeOnTheScreen();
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
