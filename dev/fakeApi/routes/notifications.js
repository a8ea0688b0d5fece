import { v4 as generateUuid } from 'uuid';
import {
  applyReadReceipt,
  countUnread,
} from '../../../src/domain/notifications';
import { buildResponse } from '../responses';

export const buildNotification = attributes => ({
  id: generateUuid(),
  kind: 'taskAssigned',
  title: 'Promotion audit',
  subjectId: generateUuid(),
  details: {},
  createdAt: new Date().toISOString(),
  readAt: null,
  ...attributes,
});

/** `data.notifications` is newest first, and belongs to whoever is signed in. */
export default {
  'GET /notifications': ({ data }) =>
    buildResponse({
      items: data.notifications,
      nextCursor: null,
      unreadCount: countUnread(data.notifications),
    }),

  'POST /notifications/read': ({ data, body }) => {
    data.notifications = applyReadReceipt(data.notifications, body);
    return buildResponse({ unreadCount: countUnread(data.notifications) });
  },
};
