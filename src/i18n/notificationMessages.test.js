import { getNotificationMessage } from './notificationMessages';

test('names the format of a failed report', () => {
  const notification = { kind: 'reportFailed', details: { format: 'docx' } };

  expect(getNotificationMessage(notification)).toBe(
    'Your Word report couldn’t be created',
  );
});
