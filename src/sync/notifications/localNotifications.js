import { Mutex } from 'async-mutex';
import i18next from '../../i18n';
import { selectUnreadCount } from '../../store/selectors/notifications';
import { selectSessionStatus } from '../../store/sessionSlice';

const selectIsSignedOut = state => selectSessionStatus(state) === 'signedOut';

export const buildChannel = id => ({
  id,
  name: i18next.t(`notifications.channels.${id}`),
});

const createNotificationMutex = scope => {
  const mutex = new Mutex();
  scope.addCloseListener(() => mutex.waitForUnlock());
  return mutex;
};

/**
 * Runs `operation(device.notifications)` unless the user has signed out or refuses notifications.
 * Operations run one at a time and sign-out waits for them, so none outlives its user.
 * Resolves to false after a system failure, which must not fail the refresh that caused it.
 */
export const changeLocalNotifications = (scope, operation) =>
  scope.getInstance(createNotificationMutex).runExclusive(async () => {
    const { notifications, permissions } = scope.device;

    try {
      const status = await permissions.checkPermission('notifications');
      if (status === 'granted' && !selectIsSignedOut(scope.getState())) {
        await operation(notifications);
      }
      return true;
    } catch (error) {
      console.warn('changing local notifications failed', error);
      return false;
    }
  });

export const updateBadgeCount = scope =>
  changeLocalNotifications(scope, notifications =>
    notifications.setBadgeCount(selectUnreadCount(scope.getState())),
  );

/** Removes the last user's notifications and reminders, which the next user must not see. */
export const clearNotificationsIfSignedOut =
  () =>
  (_, getState, { device, sessionMutex }) =>
    sessionMutex.runExclusive(async () => {
      if (selectIsSignedOut(getState())) {
        await device.notifications.cancelAllNotifications();
        await device.notifications.setBadgeCount(0);
      }
    });
