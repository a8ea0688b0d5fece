import { fetchNotifications } from '../../api/notifications';
import { updateBadgeCount } from './localNotifications';
import { sendPendingReceipt } from './readReceipts';
import { showUnseenNotifications } from './unseenNotifications';

/** @type {import('../cachedResources').CachedResource[]} */
export const NOTIFICATION_RESOURCES = [
  {
    name: 'notifications',
    fetchEntry: fetchNotifications,
    cacheDependencies: async (scope, page) => {
      await showUnseenNotifications(scope, page.items);
      await sendPendingReceipt(scope, page);
    },
    onChanged: updateBadgeCount,
  },
];
