import { buildNotification } from '../../../dev/fakeApi/routes/notifications';
import TestPhone from '../../../dev/testing/TestPhone';
import { selectUnreadCount } from '../../store/selectors/notifications';
import { refreshNow } from '../synchronize';
import { syncInBackground } from '../triggers';

const addNotification = (phone, attributes) =>
  phone.api.data.notifications.unshift(buildNotification(attributes));

const listShownTitles = phone =>
  phone.device.notifications.history.map(({ title }) => title);

test('shows each new notification once, oldest first, however often it refreshes', async () => {
  const phone = await TestPhone.createSignedIn();
  addNotification(phone, { title: 'First' });
  addNotification(phone, { title: 'Second' });

  await Promise.all([
    phone.dispatch(refreshNow()),
    phone.dispatch(refreshNow()),
  ]);
  await phone.restartApp();
  await phone.dispatch(refreshNow());

  expect(listShownTitles(phone)).toEqual(['First', 'Second']);
});

test('counts but does not show the notifications from before sign-in', async () => {
  const phone = await TestPhone.create();
  addNotification(phone);

  await phone.signIn(phone.user);

  expect(listShownTitles(phone)).toEqual([]);
  expect(phone.selectState(selectUnreadCount)).toBe(1);
});

test('shows a new notification from a background fetch', async () => {
  const phone = await TestPhone.createSignedIn();
  await phone.restartApp();
  addNotification(phone);

  await phone.dispatch(syncInBackground());

  expect(listShownTitles(phone)).toEqual(['Promotion audit']);
});

test('shows a failed report in the channel for reports', async () => {
  const phone = await TestPhone.createSignedIn();
  addNotification(phone, { kind: 'reportFailed', details: { format: 'pdf' } });

  await phone.dispatch(refreshNow());

  expect(phone.device.notifications.history[0].channel.id).toBe('reports');
});

test('does not show a notification that was read on another phone', async () => {
  const phone = await TestPhone.createSignedIn();
  addNotification(phone, { readAt: new Date().toISOString() });

  await phone.dispatch(refreshNow());

  expect(listShownTitles(phone)).toEqual([]);
});

test('shows a notification at the next refresh when the system failed to show it', async () => {
  const phone = await TestPhone.createSignedIn();
  addNotification(phone);
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
  jest
    .spyOn(phone.device.notifications, 'showNotification')
    .mockRejectedValueOnce(new Error('simulated system failure'));
  await phone.dispatch(refreshNow());

  await phone.dispatch(refreshNow());

  expect(listShownTitles(phone)).toEqual(['Promotion audit']);
});

test.each([
  ['taskAssigned', { start: '2027-03-01T09:00:00' }, /^New task for Mon.*9:00/],
  [
    'taskAssigned',
    { start: '2027-03-01T09:00:00', occurrenceCount: 4 },
    /^4 new tasks, starting/,
  ],
  ['taskRescheduled', { start: '2027-03-01T09:00:00' }, /^Moved to Mon/],
  ['taskCancelled', {}, /^Task cancelled$/],
  ['reportReady', { format: 'pdf' }, /^Your PDF report is ready$/],
])('words %s with details %j', async (kind, details, expectedBody) => {
  const phone = await TestPhone.createSignedIn();
  addNotification(phone, { kind, details });

  await phone.dispatch(refreshNow());

  expect(phone.device.notifications.history[0].body).toMatch(expectedBody);
});
