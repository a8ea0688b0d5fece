import { throwNetworkError } from '../../../dev/fakeApi';
import { buildNotification } from '../../../dev/fakeApi/routes/notifications';
import TestPhone, { advanceTime } from '../../../dev/testing/TestPhone';
import { countUnread } from '../../domain/notifications';
import {
  selectNotifications,
  selectUnreadCount,
} from '../../store/selectors/notifications';
import { refreshNow } from '../synchronize';
import { markNotificationRead } from './readReceipts';

const readWhileUnreachable = async () => {
  const phone = await TestPhone.createSignedIn();
  const notification = buildNotification();
  phone.api.data.notifications.push(notification);
  await phone.dispatch(refreshNow());

  const removeInterceptor = phone.api.interceptRequests(
    'POST',
    throwNetworkError,
  );
  await phone.dispatch(markNotificationRead(notification.id));
  await advanceTime();
  removeInterceptor();
  return phone;
};

test('keeps a notification read across a restart when the server is unreachable', async () => {
  const phone = await readWhileUnreachable();

  await phone.restartApp();

  expect(phone.selectState(selectUnreadCount)).toBe(0);
});

test('removes a read notification from the system tray and the app badge', async () => {
  const { notifications } = (await readWhileUnreachable()).device;

  expect(notifications.listVisible()).toEqual([]);
  expect(notifications.setBadgeCount).toHaveBeenLastCalledWith(0);
});

test('sends a pending receipt at the next refresh', async () => {
  const phone = await readWhileUnreachable();

  await phone.dispatch(refreshNow());

  expect(countUnread(phone.api.data.notifications)).toBe(0);
});

test('keeps a notification that arrives in the refresh that sends a receipt', async () => {
  const phone = await readWhileUnreachable();
  phone.api.data.notifications.unshift(buildNotification({ title: 'Later' }));

  await phone.dispatch(refreshNow());

  expect(phone.selectState(selectNotifications)).toMatchObject([
    { title: 'Later', readAt: null },
    { title: 'Promotion audit', readAt: expect.any(String) },
  ]);
});
