import { render } from '@testing-library/react-native';
import { Provider } from 'react-redux';
import { buildNotification } from '../../dev/fakeApi/routes/notifications';
import { settleApp } from '../../dev/testing/renderApp';
import TestPhone from '../../dev/testing/TestPhone';
import { DeviceContext } from '../device/DeviceContext';
import { signOut } from '../sync/session';
import { refreshNow } from '../sync/synchronize';
import NotificationObserver from './NotificationObserver';
import { ROUTES } from './routes';

const pressWhileClosed = async attributes => {
  const phone = await TestPhone.createSignedIn();
  phone.api.data.notifications.push(buildNotification(attributes));
  await phone.dispatch(refreshNow());

  const { notifications } = phone.device;
  notifications.pressNotification(notifications.history[0]);
  await phone.restartApp();
  return phone;
};

/** Resolves to the payloads of the dispatched navigation actions. */
const renderObserver = async phone => {
  const navigation = { dispatch: jest.fn() };
  render(
    <DeviceContext value={phone.device}>
      <Provider store={phone.store}>
        <NotificationObserver navigation={navigation} />
      </Provider>
    </DeviceContext>,
  );
  await settleApp();
  return navigation.dispatch.mock.calls.map(([action]) => action.payload);
};

test.each([
  ['taskAssigned', { name: ROUTES.taskDetail, params: { taskId: 'subject' } }],
  ['reportReady', { name: ROUTES.reports, params: { reportId: 'subject' } }],
])(
  'opens the subject of %s after a cold start',
  async (kind, expectedRoute) => {
    const phone = await pressWhileClosed({ kind, subjectId: 'subject' });

    expect(await renderObserver(phone)).toMatchObject([expectedRoute]);
  },
);

test('marks a pressed notification as read', async () => {
  const phone = await pressWhileClosed();

  await renderObserver(phone);

  expect(phone.api.data.notifications[0].readAt).not.toBeNull();
});

test('ignores a press on a notification of the previous user', async () => {
  const phone = await pressWhileClosed();
  await phone.dispatch(signOut());
  await phone.signIn(phone.addUser());

  expect(await renderObserver(phone)).toEqual([]);
});
