import notifee, {
  AlarmType,
  AndroidImportance,
  EventType,
  TriggerType,
} from '@notifee/react-native';
import { Platform } from 'react-native';

/**
 * @typedef {object} LocalNotification
 * @property {string} id Showing an id again replaces the earlier notification.
 * @property {{ id: string, name: string }} channel Its category in Android's settings.
 * @property {string} title
 * @property {string} body
 * @property {Record<string, string>} data Passed to the press listener.
 */

const isAndroid = Platform.OS === 'android';

let pressListener = null;
let pendingPressData = null;
let hasReadInitialPress = false;

// On Android, Notifee renders the title and body as HTML.
const escapeText = text =>
  isAndroid ? text.replaceAll('&', '&amp;').replaceAll('<', '&lt;') : text;

/** @param {LocalNotification} notification */
const prepareNotification = async ({ id, channel, title, body, data }) => {
  await notifee.createChannel({
    ...channel,
    importance: AndroidImportance.HIGH,
    sound: 'default',
  });
  return {
    id,
    title: escapeText(title),
    body: escapeText(body),
    data,
    android: {
      channelId: channel.id,
      smallIcon: 'ic_notification',
      onlyAlertOnce: true,
      pressAction: { id: 'default' },
    },
    ios: { sound: 'default' },
  };
};

/** A press that starts the app arrives before any screen listens, so it is kept. */
const deliverPress = data => {
  pendingPressData = pressListener ? null : data;
  pressListener?.(data);
};

const handleEvent = async ({ type, detail }) => {
  if (type === EventType.PRESS) {
    deliverPress(detail.notification.data);
  }
};

/** iOS reports the press that started the app as an event. Android needs its activity for this. */
const readInitialPress = async () => {
  if (!isAndroid || hasReadInitialPress) {
    return;
  }
  hasReadInitialPress = true;

  const initialPress = await notifee.getInitialNotification();
  if (initialPress) {
    deliverPress(initialPress.notification.data);
  }
};

export default {
  /** Call it at the entry point's top level. */
  registerEventHandlers: () => {
    notifee.onBackgroundEvent(handleEvent);
    notifee.onForegroundEvent(handleEvent);
  },

  /** `listener(data)` also receives the press that started the app. Returns its remover. */
  subscribeToPresses: listener => {
    pressListener = listener;
    if (pendingPressData) {
      deliverPress(pendingPressData);
    }
    readInitialPress();

    return () => {
      pressListener = null;
    };
  },

  showNotification: async notification =>
    notifee.displayNotification(await prepareNotification(notification)),

  /** `timestamp` is in epoch milliseconds, and must be in the future. */
  scheduleNotification: async ({ timestamp, ...notification }) =>
    notifee.createTriggerNotification(await prepareNotification(notification), {
      type: TriggerType.TIMESTAMP,
      timestamp,
      // Fires in Doze mode too, and needs no exact-alarm permission.
      alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
    }),

  listScheduledIds: () => notifee.getTriggerNotificationIds(),

  /** Both functions cancel shown and scheduled notifications. */
  cancelNotification: id => notifee.cancelNotification(id),
  cancelAllNotifications: () => notifee.cancelAllNotifications(),

  setBadgeCount: count => notifee.setBadgeCount(count),
};
