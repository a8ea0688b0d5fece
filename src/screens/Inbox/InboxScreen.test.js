import { act, screen } from '@testing-library/react-native';
import { buildNotification } from '../../../dev/fakeApi/routes/notifications';
import {
  pressElement,
  renderApp,
  settleApp,
} from '../../../dev/testing/renderApp';
import TestPhone from '../../../dev/testing/TestPhone';
import { signOut } from '../../sync/session';

const renderHome = async ({ permissionStatus } = {}) => {
  const phone = await TestPhone.createSignedIn();
  phone.device.permissions.statuses.notifications = permissionStatus;
  jest.spyOn(phone.device.permissions, 'requestPermission');
  await renderApp(phone);
  return phone;
};

const pushNotification = async phone => {
  phone.api.data.notifications.unshift(buildNotification());
  act(() => phone.device.pushChannel.emitMessage());
  await settleApp();
};

test('shows and counts a notification after a push event', async () => {
  const phone = await renderHome();

  await pushNotification(phone);

  expect(phone.device.notifications.listVisible()).toHaveLength(1);
  expect(screen.getByLabelText('Notifications, 1 unread')).toBeOnTheScreen();
});

test('asks for permission once, and not before the first notification', async () => {
  const phone = await renderHome({ permissionStatus: 'undetermined' });
  const { requestPermission } = phone.device.permissions;
  expect(requestPermission).not.toHaveBeenCalled();

  await pushNotification(phone);
  await pushNotification(phone);

  expect(requestPermission.mock.calls).toEqual([['notifications']]);
});

test('lists notifications and offers the settings when permission is denied', async () => {
  const phone = await renderHome({ permissionStatus: 'denied' });
  await pushNotification(phone);
  await pressElement('Notifications, 1 unread');

  await pressElement('Turn on notifications');

  expect(screen.getByText('Promotion audit')).toBeOnTheScreen();
  expect(phone.device.permissions.openSettings).toHaveBeenCalled();
});

test('appends the page after the cached one', async () => {
  const phone = await renderHome();
  const olderPage = {
    items: [buildNotification({ title: 'Older task' })],
    nextCursor: null,
    unreadCount: 2,
  };
  phone.api.interceptRequests(
    'GET /notifications',
    (respondNormally, { params }) => ({
      status: 200,
      data: params?.cursor
        ? olderPage
        : { ...respondNormally().data, nextCursor: 'older' },
    }),
  );
  await pushNotification(phone);

  await pressElement(/^Notifications/);

  expect(screen.getByText('Older task')).toBeOnTheScreen();
});

test('clears the notifications and disconnects on sign-out', async () => {
  const phone = await renderHome();
  await pushNotification(phone);

  await act(() => phone.dispatch(signOut()));
  await settleApp();

  expect(phone.device.notifications.listVisible()).toEqual([]);
  expect(phone.device.pushChannel.isRegistered()).toBe(false);
});
