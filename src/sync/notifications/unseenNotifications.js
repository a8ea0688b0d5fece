import {
  applyReadReceipt,
  isReportKind,
  isUnread,
} from '../../domain/notifications';
import { getNotificationMessage } from '../../i18n/notificationMessages';
import { selectCachedData } from '../../store/cachesSlice';
import { selectPendingReceipt } from '../../store/selectors/notifications';
import { updateCache } from '../caches';
import { buildChannel, changeLocalNotifications } from './localNotifications';

const SEEN_IDS_CACHE = 'seenNotificationIds';

const buildLocalNotification = (notification, userId) => {
  const { id, kind, title, subjectId } = notification;
  return {
    id,
    channel: buildChannel(isReportKind(kind) ? 'reports' : 'tasks'),
    title,
    body: getNotificationMessage(notification),
    data: { notificationId: id, kind, subjectId, userId },
  };
};

/** Shows, oldest first, each unread one of the latest `items` that this phone has not shown yet. */
export const showUnseenNotifications = async (scope, items) => {
  const ids = items.map(item => item.id);
  const seenIds = selectCachedData(scope.getState(), SEEN_IDS_CACHE);

  // The first download after sign-in is history, which belongs in the inbox only.
  if (!seenIds) {
    await updateCache(scope, SEEN_IDS_CACHE, () => ids);
    return;
  }

  const unseenItems = applyReadReceipt(
    items,
    selectPendingReceipt(scope.getState()),
  ).filter(item => isUnread(item) && !seenIds.includes(item.id));

  for (const item of unseenItems.reverse()) {
    // If the process dies between these steps, showing the same id again only replaces it.
    const isHandled = await changeLocalNotifications(scope, notifications =>
      notifications.showNotification(
        buildLocalNotification(item, scope.userId),
      ),
    );
    if (isHandled) {
      await updateCache(scope, SEEN_IDS_CACHE, storedIds => [
        item.id,
        ...storedIds.filter(id => ids.includes(id)),
      ]);
    }
  }
};
