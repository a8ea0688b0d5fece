import { sendReadReceipt } from '../../api/notifications';
import {
  applyReadReceipt,
  EMPTY_RECEIPT,
  isReceiptEmpty,
  isUnread,
  mergeReceipts,
  subtractReceipt,
} from '../../domain/notifications';
import { invalidateOlderNotifications } from '../../store/endpoints/notifications';
import {
  selectNotifications,
  selectPendingReceipt,
} from '../../store/selectors/notifications';
import { updateCache } from '../caches';
import { captureErrorCode } from '../expectedErrors';
import { createUserThunk } from '../userScope';
import {
  changeLocalNotifications,
  updateBadgeCount,
} from './localNotifications';

const updatePendingReceipt = (scope, updateReceipt) =>
  updateCache(scope, 'pendingReadReceipt', (receipt = EMPTY_RECEIPT) =>
    updateReceipt(receipt),
  );

/** A refresh passes `downloadedPage`, which is newer than the cache and not stored yet. */
export const sendPendingReceipt = async (scope, downloadedPage) => {
  const receipt = selectPendingReceipt(scope.getState());
  if (isReceiptEmpty(receipt)) {
    return;
  }

  const { unreadCount } = await sendReadReceipt(scope.api, receipt);

  await updateCache(scope, 'notifications', cachedPage => {
    const page = downloadedPage ?? cachedPage ?? { items: [] };
    return {
      ...page,
      items: applyReadReceipt(page.items, receipt),
      unreadCount,
    };
  });
  await updatePendingReceipt(scope, pending =>
    subtractReceipt(pending, receipt),
  );
  scope.dispatch(invalidateOlderNotifications());
};

/** Works offline: the receipt is stored, and every refresh tries to send it. */
const recordReceipt = async (scope, receipt) => {
  await updatePendingReceipt(scope, pending => mergeReceipts(pending, receipt));
  captureErrorCode(sendPendingReceipt(scope));

  await changeLocalNotifications(scope, notifications =>
    Promise.all(receipt.ids.map(id => notifications.cancelNotification(id))),
  );
  await updateBadgeCount(scope);
};

export const markNotificationRead = createUserThunk((scope, id) =>
  recordReceipt(scope, { ids: [id], createdUntil: null }),
);

/** A notification that this phone has not downloaded yet stays unread. */
export const markAllNotificationsRead = createUserThunk(scope => {
  const items = selectNotifications(scope.getState());
  return recordReceipt(scope, {
    ids: items.filter(isUnread).map(item => item.id),
    createdUntil: items.at(-1).createdAt,
  });
});
