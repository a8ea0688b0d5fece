import { getNotificationMessage } from './notificationMessages';

test('names the format of a failed report', () => {
  const notification = { kind: 'reportFailed', details: { format: 'pdf' } };

  expect(getNotificationMessage(notification)).toBe(
    'Your PDF report couldn’t be created',
  );
});
