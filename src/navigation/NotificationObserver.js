import { useEffect } from 'react';
import { shallowEqual, useDispatch, useSelector } from 'react-redux';
import { useDevice } from '../device/DeviceContext';
import useNotificationPermission from '../hooks/useNotificationPermission';
import { selectReminderMinutes } from '../store/selectors/notifications';
import { selectOwnTasks } from '../store/selectors/tasks';
import { selectUser } from '../store/sessionSlice';
import { captureErrorCode } from '../sync/expectedErrors';
import { watchPushEvents } from '../sync/notifications/pushEvents';
import { markNotificationRead } from '../sync/notifications/readReceipts';
import { rescheduleReminders } from '../sync/notifications/reminders';
import { navigateToSubject } from './notificationRoutes';

const usePushEvents = () => {
  const dispatch = useDispatch();
  const { isOnline, isWifi } = useSelector(state => state.connectivity);

  // A connection does not survive a switch between Wi-Fi and mobile data.
  useEffect(
    () => (isOnline ? dispatch(watchPushEvents()) : undefined),
    [dispatch, isOnline, isWifi],
  );
};

const selectPlannedTaskIds = state =>
  selectOwnTasks(state)
    .filter(task => task.status === 'planned')
    .map(task => task.id);

/** Covers the changes that involve no refresh, such as submitting a task's form offline. */
const useReminders = () => {
  const dispatch = useDispatch();
  const reminderMinutes = useSelector(selectReminderMinutes);
  const plannedTaskIds = useSelector(selectPlannedTaskIds, shallowEqual);
  const { status } = useNotificationPermission();

  useEffect(() => {
    dispatch(rescheduleReminders());
  }, [dispatch, plannedTaskIds, reminderMinutes, status]);
};

const useNotificationPresses = navigation => {
  const dispatch = useDispatch();
  const { notifications } = useDevice();
  const userId = useSelector(selectUser).id;

  useEffect(
    () =>
      notifications.subscribeToPresses(data => {
        if (data.userId !== userId) {
          return;
        }
        navigation.dispatch(navigateToSubject(data));
        if (data.notificationId) {
          captureErrorCode(dispatch(markNotificationRead(data.notificationId)));
        }
      }),
    [dispatch, navigation, notifications, userId],
  );
};

/** Connects a signed-in user to push events, reminders and presses. `navigation` must be ready. */
const NotificationObserver = ({ navigation }) => {
  usePushEvents();
  useReminders();
  useNotificationPresses(navigation);

  return null;
};

export default NotificationObserver;
